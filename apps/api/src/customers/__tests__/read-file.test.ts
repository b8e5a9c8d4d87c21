import { writeXlsx } from 'hucre';
import { expect, test } from 'vitest';
import { readCustomerFile } from '../import/read-file';

async function read(file: string | Uint8Array, corrections = {}) {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  const { customers, problems } = await readCustomerFile({ bytes, ...corrections });
  return {
    customers: customers.map(({ fields, machines }) => ({
      ...fields,
      machines: machines.map((machine) => Object.values(machine.fields).join('|')),
    })),
    problems: problems.map(({ row, message }) => `${row}: ${message}`),
  };
}

const HEADER = ['Company', 'Street', 'Town', 'Postcode', 'Phone', 'Lat', 'Lon', 'Make', 'Serial'];
const ROWS = [
  [
    'Hem and Co',
    '3 Quay Road',
    'Dresden',
    '01067',
    '0351 555 0100',
    '51.05',
    '13.74',
    'Juki',
    '007',
  ],
  ['Hem and Co', '3 Quay Road', 'Dresden', '01067', '0351 555 0100', '51.05', '13.74', 'Pfaff', ''],
  ['北町縫製', '北町1-2-3', '', '', '', '', '', '', ''],
];
const CLEAN = {
  customers: [
    {
      name: 'Hem and Co',
      addressText: '3 Quay Road, Dresden, 01067',
      phone: '0351 555 0100',
      lat: 51.05,
      lon: 13.74,
      isPinApproximate: false,
      notes: null,
      machines: ['Juki||007', 'Pfaff||'],
    },
    { name: '北町縫製', addressText: '北町1-2-3', notes: null, machines: [] },
  ],
  problems: [],
};
const csv = (delimiter = ',', cell = (text: string) => text, header = HEADER) =>
  [header, ...ROWS.map((row) => row.map(cell))].map((row) => row.join(delimiter)).join('\n');

test.each(
  Object.entries({
    commas: csv(),
    tabs: csv('\t'),
    'semicolons and decimal commas': csv(';', (text) => text.replace('.', ',')),
    'a byte-order mark and Windows line ends': `\ufeff${csv().replaceAll('\n', '\r\n')}\r\n`,
    'a title and empty rows': `Customers, March\n\n;;\n${csv(';').replaceAll('\n', '\n;;;\n\n')}`,
    "Excel's separator line": `sep=;\n${csv(';')}`,
    'other letter case': csv(
      ',',
      undefined,
      HEADER.map((name) => ` ${name.toUpperCase()} `),
    ),
    'quoted line breaks': csv(', ', (text) => `"${text.replace('Hem and', 'Hem\r\nand')}"`),
    placeholders: csv(',', (text) => text || ['N/A', '-', 'NULL', '#N/A'][text.length % 4]!),
    'the address only in the first of several rows': csv().replace(
      /3 Quay[^\n]*,Pfaff/,
      ',,,,,,Pfaff',
    ),
    exponents: csv().replaceAll('51.05', '5.105E+01'),
    'digits kept as formulas': csv(',', (text) => text.replace(/^0\d+$/, '="$&"')),
    'the header again on each page': csv().replace('\n北', `\n${HEADER.join()}\n北`),
  }),
)('a file with %s reads like a clean one', async (_, file) => {
  expect(await read(file)).toEqual(CLEAN);
});

test('a workbook reads like a clean file, past a cover sheet and with zeros kept by a format', async () => {
  const numbers = ROWS.map((row) =>
    row.map((text) => (/^[\d.]+$/.test(text) ? Number(text) : text)),
  );
  const formats = ['', '', '', '00000', '', '0', '0.0', '', '000'];
  const cells = new Map(
    numbers.flatMap((row, r) =>
      row.map((value, c) => [`${r + 2},${c}`, { value, style: { numFmt: formats[c] || '@' } }]),
    ),
  );
  const sheets = [
    { name: 'About', rows: [['Customer list']] },
    { name: 'List', rows: [['March'], HEADER, ...numbers], cells },
  ];
  expect(await read(await writeXlsx({ sheets }))).toEqual(CLEAN);
});

test.each([
  'First Name,Last Name,Phone 1 - Label,Phone 1 - Value,Address 1 - Street,Address 1 - City,Address 2 - Street,Address 2 - City\nTailor,Loft,Work,5550100,3 Quay Road,Leeds,1 Far Way,York',
  'First Name,Last Name,Business Street,Business City,Home Street,Home City,Business Fax,Mobile Phone,E-mail Address\nTailor,Loft,,York,3 Quay Road,Leeds,5550199,5550100,a@example.com',
  'Display Name,Main Phone #s,Billing Street 1,Billing City,Service Street 1,Service City\nTailor Loft,5550100,PO Box 1,York,3 Quay Road,Leeds',
  'customer_name,PhoneNumber,AddressLine1,AddressLine2,Position\nTailor Loft,5550100.0,3 Quay Road,Leeds,Owner',
  'Vorname;Name;Hausnummer;Straße;Ort;Telefon\nTailor;Loft;3;Quay Road;Leeds;5550100',
  'Название,Адрес,Телефон\nTailor Loft,"3 Quay Road\nLeeds",5550100',
])('the usual headers are known: %j', async (file) => {
  expect(await read(file)).toEqual({
    customers: [
      {
        name: 'Tailor Loft',
        addressText: '3 Quay Road, Leeds',
        phone: '5550100',
        notes: null,
        machines: [],
      },
    ],
    problems: [],
  });
});

test('a bad phone or position goes to the notes, and each problem has its row', async () => {
  const { customers, problems } = await read(
    [
      'Our customers',
      '',
      'Name,Address,Phone,Maps link,Notes,Brand',
      'A,1 Mill Lane,555-0100 / 555-0101,https://maps.app.goo.gl/x,"Two\nlines",Juki',
      ',,,,,Pfaff',
      'B,2 Mill Lane,5550102,"https://maps.google.com/?q=48.1,11.5",,',
      'B,2 Mill Lane,5550103,"0, 0",,',
      'C,,,,,',
      ',4 Mill Lane,,,,',
      'D,5 Mill Lane, Leeds,5550104,,,Juki',
    ].join('\n'),
  );
  expect(customers).toMatchObject([
    {
      notes: 'Two\nlines\nPhone: 555-0100 / 555-0101\nPosition: https://maps.app.goo.gl/x',
      machines: ['Juki||', 'Pfaff||'],
    },
    { phone: '5550102', lat: 48.1, lon: 11.5, notes: 'Other phone: 5550103' },
  ]);
  expect(problems).toEqual(
    [
      /^4: Phone .* two phone numbers/,
      /^4: Position .* no coordinates/,
      /^5: .* goes to “A”/,
      /^8: Left out: “C” has no address/,
      /^9: Left out: .* no name/,
      /^10: Left out: .* more values than the header/,
    ].map((message) => expect.stringMatching(message)),
  );
});

test('the admin can correct the columns, and say that there is no header', async () => {
  const file = 'Hem and Co;3 Quay Road;a@example.com\nTailor Loft;1 Mill Lane;b@example.com';
  expect((await read(file)).problems).toEqual([expect.stringMatching(/No column .* the name/)]);
  const columns = ['name', 'street', 'notes'];
  expect((await read(file, { columns, headerRow: 0 })).customers).toHaveLength(2);
  expect((await read(`Who;Where;E-mail\n${file}`, { columns })).customers[0]).toMatchObject({
    name: 'Hem and Co',
    notes: 'E-mail: a@example.com',
  });
});

/** Makes every part of a ZIP file claim to unpack to 100 bytes. */
function understated(zip: Uint8Array) {
  const bytes = Buffer.from(zip);
  for (let at = 0; (at = bytes.indexOf('PK\x01\x02', at + 1)) > 0;)
    bytes.writeUInt32LE(100, at + 24);
  return bytes;
}

test('a file that cannot be read, or is past a limit, is refused with its cause', async () => {
  const workbook = (rows: string[][]) =>
    writeXlsx({ sheets: [{ name: 'List', rows }], stringMode: 'inline' });
  const bomb = await workbook(Array(2100).fill(['x'.repeat(32_000)]));
  const cases: [string | Uint8Array, RegExp][] = [
    [Buffer.from('Name,Address\nNähstube,Hof 1', 'latin1'), /save it as "CSV UTF-8"/],
    [Buffer.from(csv(), 'utf16le'), /save it as "CSV UTF-8"/],
    [' \n', /is empty/],
    ['Name,Address\n\nA,1 Mill Lane\nB,"2 Mill Lane\nC,3', /Row 4 opens a quotation mark/],
    [`Name,Address\n${'A,B\n'.repeat(50_001)}`, /more than 50,000 rows/],
    [(await workbook([HEADER])).subarray(0, 500), /damaged/],
    [bomb, /unpacks to more than/],
    [understated(bomb), /damaged/],
  ];
  for (const [file, cause] of cases) await expect(read(file)).rejects.toThrow(cause);
});
