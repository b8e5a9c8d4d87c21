import type { Customer, Machine } from '@dispatch/domain';
import type { Column } from '../foundation/workbook';

export type ExportRow = Customer & { machine?: Machine };

/** The customers' export. The import knows such a file by its headers. */
export const EXPORT_COLUMNS: Column<ExportRow>[] = [
  { header: 'Name', width: 30, of: (row) => row.name },
  { header: 'Address', width: 44, of: (row) => row.addressText },
  { header: 'Phone', width: 20, of: (row) => row.phone },
  { header: 'Latitude', width: 12, of: (row) => row.lat },
  { header: 'Longitude', width: 12, of: (row) => row.lon },
  { header: 'Pin is approximate', width: 18, of: (row) => (row.isPinApproximate ? 'yes' : null) },
  { header: 'Notes', width: 36, of: (row) => row.notes },
  { header: 'Machine brand', width: 16, of: (row) => row.machine?.brand },
  { header: 'Machine model', width: 16, of: (row) => row.machine?.model },
  { header: 'Serial number', width: 16, of: (row) => row.machine?.serial },
  { header: 'Customer ID', width: 38, of: (row) => row.id },
  { header: 'Machine notes', width: 30, of: (row) => row.machine?.notes },
  { header: 'Pin precision', width: 14, of: (row) => row.pinPrecision },
];

/** Every release's export starts with this many of them. */
export const FIRST_EXPORT_COLUMNS = 11;
