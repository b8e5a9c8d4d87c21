import type { Handler } from '../../context/handler';
import type { Sql } from '../../database/database';
import { type CellValue, writeWorkbook } from '../../foundation/workbook';
import { allCustomers } from '../all-customers';
import { EXPORT_COLUMNS } from '../export-columns';

/** One row for each machine, and one for a customer who has none. */
async function* customerRows(sql: Sql): AsyncGenerator<CellValue[]> {
  for await (const [customer, machines] of allCustomers(sql)) {
    const { id, name, addressText, phone, lat, lon, isPinApproximate, pinPrecision, notes } =
      customer;
    const own = [name, addressText, phone, lat, lon, isPinApproximate ? 'yes' : null, notes];
    if (machines.length === 0) yield [...own, null, null, null, id, null, pinPrecision];
    for (const machine of machines)
      yield [...own, machine.brand, machine.model, machine.serial, id, machine.notes, pinPrecision];
  }
}

export const exportCustomers: Handler<'exportCustomers'> = ({ db }) =>
  writeWorkbook([{ name: 'Customers', columns: EXPORT_COLUMNS, rows: customerRows(db.sql) }]);
