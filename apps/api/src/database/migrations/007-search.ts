import { sql as raw } from 'kysely';
import type { Sql } from '../database';
import { customerSearchColumns } from '../search';
import { type Migration, runScript } from './migration';

const CUSTOMERS_PER_UPDATE = 500;

// A task no longer stores a copy of its customer's words, which made a rename rewrite them all.
const SCHEMA = `
  drop index tasks_by_status;
  alter table tasks drop column search;
  create index tasks_by_status on tasks (status, seq);
  alter table tasks add column "changeSeq" bigint not null default 0;
  update tasks set "changeSeq" = seq;
  create index tasks_by_change on tasks ("changeSeq")
`;

async function refoldCustomers(sql: Sql): Promise<void> {
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'name', 'addressText', 'phone'])
    .execute();
  for (let from = 0; from < customers.length; from += CUSTOMERS_PER_UPDATE) {
    const rows = customers.slice(from, from + CUSTOMERS_PER_UPDATE).map((customer) => {
      const { sortName, search, addressSearch } = customerSearchColumns(customer);
      return raw`(${customer.id}, ${sortName}, ${search}, ${addressSearch})`;
    });
    await raw`
      update customers set "sortName" = column2, search = column3, "addressSearch" = column4
      from (values ${raw.join(rows)}) as folded where id = column1`.execute(sql);
  }
}

export const search: Migration = async (sql) => {
  await runScript(sql, SCHEMA);
  await refoldCustomers(sql);
};
