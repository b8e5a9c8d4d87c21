/** The header of the customers' export, by which the import also knows such a file. */
export const EXPORT_COLUMNS = [
  { header: 'Name', width: 30 },
  { header: 'Address', width: 44 },
  { header: 'Phone', width: 20 },
  { header: 'Latitude', width: 12 },
  { header: 'Longitude', width: 12 },
  { header: 'Pin is approximate', width: 18 },
  { header: 'Notes', width: 36 },
  { header: 'Machine brand', width: 16 },
  { header: 'Machine model', width: 16 },
  { header: 'Serial number', width: 16 },
  { header: 'Customer ID', width: 38 },
  { header: 'Machine notes', width: 30 },
  { header: 'Pin precision', width: 14 },
];

/** Every release's export starts with this many of them. */
export const FIRST_EXPORT_COLUMNS = 11;
