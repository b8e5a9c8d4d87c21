import type { Reply } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { IS_CURRENT } from '../database/current';
import { isSamePhone, phoneKey } from '../foundation/phone-numbers';
import { containsWords } from '../search/folded-text';
import { toCustomer } from '../rows/customer-rows';
import { isSameHouse, readAddress, streetNameOf } from './address';

const MATCHES = 3;
const CANDIDATES = 300;

type Match = Reply<'listSimilarCustomers'>['matches'][number];

export const listSimilarCustomers: Handler<'listSimilarCustomers'> = async ({ db }, { query }) => {
  const digits = phoneKey(query.phone);
  const address = readAddress(query.addressText ?? '');
  const street = streetNameOf(address);
  const searches = [
    digits && containsWords('search', digits),
    street && containsWords('addressSearch', `${street} ${address.houseNumber.replace(/-/g, ' ')}`),
  ];
  const matches = new Map<string, Match>();
  for (const search of searches) {
    if (!search) continue;
    const rows = await db.sql
      .selectFrom('customers')
      .selectAll()
      .where(IS_CURRENT)
      .where(search)
      .limit(CANDIDATES)
      .execute();
    for (const row of rows) {
      const same: Match['same'] = [];
      if (isSamePhone(query.phone, row.phone)) same.push('phone');
      if (street && isSameHouse(address, readAddress(row.addressText))) same.push('address');
      if (same.length > 0) matches.set(row.id, { customer: toCustomer(row), same });
    }
  }
  return { matches: [...matches.values()].slice(0, MATCHES) };
};
