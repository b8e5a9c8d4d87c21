import type { Handler } from '../../context/handler';
import type { Sql } from '../../database/database';
import { writeWorkbook } from '../../foundation/workbook';
import { allCustomers } from '../all-customers';
import { EXPORT_COLUMNS, type ExportRow } from '../export-columns';

/** One row for each machine, and one for a customer who has none. */
async function* customerRows(sql: Sql): AsyncGenerator<ExportRow> {
  for await (const [customer, machines] of allCustomers(sql)) {
    if (machines.length === 0) yield customer;
    for (const machine of machines) yield { ...customer, machine };
  }
}

export const exportCustomers: Handler<'exportCustomers'> = ({ db }) =>
  writeWorkbook([{ name: 'Customers', columns: EXPORT_COLUMNS, rows: customerRows(db.sql) }]);
