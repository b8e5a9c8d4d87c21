import { writeOds, writeXlsx } from 'hucre';
import { expect, test } from 'vitest';
import { readCustomerFile } from '../import/read-file';

async function read(file: string | Uint8Array, corrections = {}) {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  const { customers, problems } = await readCustomerFile({ bytes, ...corrections });
  return {
    customers: customers.map(({ fields, machines }) => ({
      ...fields,
      machines: machines.map((machine) =>
        Object.values(machine.fields).join('|').replace(/\|$/, ''),
      ),
    })),
    problems: problems.map(({ row, code }) => `${row}: ${code}`),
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
      pinPrecision: 'exact',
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
  expect(await read(file)).toMatchObject({
    customers: [
      {
        name: 'Tailor Loft',
        addressText: '3 Quay Road, Leeds',
        phone: '5550100',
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
      phone: '555 0100',
      notes: 'Two\nlines\nPhone: 555-0101\nMaps link: https://maps.app.goo.gl/x',
      machines: ['Juki||', 'Pfaff||'],
    },
    { phone: '5550102', lat: 48.1, lon: 11.5, notes: 'Phone: 5550103' },
  ]);
  expect(problems).toEqual([
    '4: unreadable_position',
    '5: continued',
    '8: no_address',
    '9: no_name',
    '10: too_many_values',
  ]);
});

const note = (text: string) => expect.stringContaining(text);

test.each<[string, string[], object[], string[]?]>([
  [
    'the business is called the contact',
    [
      '*ContactName,FirstName,LastName,SAAddressLine1',
      'Loft,Tailor,A,3 Quay Road',
      'Loft Two,Tailor,A,3 Quay Road',
    ],
    [{ name: 'Loft', notes: note('Tailor A') }, { name: 'Loft Two' }],
  ],
  [
    'vague headers stand beside plain ones',
    ['Account,First Name,Last Name,Location,Home Street', 'K-7,Tailor,A,Annex,3 Quay Road'],
    [{ name: 'Tailor A', addressText: '3 Quay Road', notes: 'Account: K-7\nLocation: Annex' }],
  ],
  [
    'only the values show the house number and the phone',
    ['Firma;Straße;No;Ort;Adresszusatz;Erreichbar', 'Naht;Uferweg;7b;Ulm;2. Stock;0731 5550100'],
    [{ addressText: 'Uferweg 7b, 2. Stock, Ulm', phone: '0731 5550100', notes: null }],
  ],
  [
    'the first address is for bills',
    [
      'Name,Address_1 Street,Address_1 Billing?,Address_2 Street',
      'Loft,1 Bank Row,true,3 Quay Road',
    ],
    [{ addressText: '3 Quay Road', notes: note('1 Bank Row') }],
  ],
  [
    'cells hold several values, and the first number is a fax',
    [
      'Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Value,Address 1 - Street,Address 1 - City',
      'Loft,Fax,5550100,5550101 ::: 5550102,3 Quay Road ::: 1 Far Way,Ulm ::: York',
    ],
    [
      {
        addressText: '3 Quay Road, Ulm',
        phone: '5550101',
        notes: expect.stringMatching(/1 Far Way, York[^]*5550100[^]*5550102/),
      },
    ],
  ],
  [
    'a row of totals follows',
    ['Name,Street,House number', 'Loft,Quay Road,1 200', 'Total,,1200'],
    [{ addressText: 'Quay Road 1200' }],
    ['3: no_address'],
  ],
  [
    'numbers have labels',
    [
      'Customer full name,Phone numbers,Billing address',
      'Loft,"Phone: (555) 555-0100\nMobile: (555) 555-0101",3 Quay Road',
    ],
    [{ phone: '555 555 0100', notes: 'Phone numbers: Mobile: (555) 555-0101' }],
  ],
  [
    'machines stand side by side',
    ['Name,Address,Machine 1,Serial 1,Machine 2,Serial 2', 'Loft,3 Quay Road,Juki,,Pfaff,P7'],
    [{ machines: ['Juki||', 'Pfaff||P7'] }],
  ],
  [
    'a remark changes with the machine',
    [
      'Name,Address,Brand,Stands at,Terms',
      'Loft,3 Quay Road,Juki,line 1,cash',
      'Loft,3 Quay Road,Juki,line 2,cash',
    ],
    [{ notes: 'Terms: cash', machines: ['Juki|||Stands at: line 1', 'Juki|||Stands at: line 2'] }],
  ],
  [
    'only an unknown column tells two customers apart',
    ['Name,Address,Stall', 'Loft,Market Hall,East', 'Loft,Market Hall,West', 'Loft,Market Hall,'],
    [{ notes: 'Stall: East' }, { notes: 'Stall: West' }],
    ['3: kept_apart'],
  ],
  [
    'a quotation mark is closed by a later row',
    [
      'Name,Address,Notes',
      'A,1 Mill Lane,"open',
      'B,2 Mill Lane,x',
      'C,3 Mill Lane,"closed"',
      'D,4 Mill Lane,"open',
      'E,5 Mill Lane,6"',
    ],
    ['open', 'x', 'closed', 'open', '6"'].map((notes) => ({ notes })),
    ['2: open_quote', '5: open_quote'],
  ],
  [
    'a spreadsheet has changed numbers',
    [
      'Name,Street,House number,Lat,Lon,Brand,Serial',
      'Loft,Quay Road,3-May,50.1,(2.5),Juki,1.2E+14',
      'Loft,Quay Road,,,,Juki,1.2E+14',
    ],
    [{ addressText: 'Quay Road', lon: -2.5, machines: Array(2).fill('Juki|||Serial: 1.2E+14') }],
    ['2: became_date', '2: number_cut', '3: number_cut'],
  ],
])('nothing is lost where %s', async (_, lines, customers, problems = []) => {
  expect(await read(lines.join('\n'))).toMatchObject({ customers, problems });
});

test('a workbook is read as a spreadsheet shows it, whatever lies outside the list', async () => {
  const style = (value: unknown, numFmt: string) => ({ value, style: { numFmt } });
  const list = {
    name: 'List',
    rows: [
      ['Town', 'Name', 'Street', 'House number', 'Postcode', 'Phone', 'Map', 'Notes'],
      ['Ulm', 'A', 'Uferweg'],
      [null, 'B', 'Uferweg', 2],
    ],
    cells: new Map<string, object>([
      ['1,3', style(46_145, 'd-mmm')],
      ['1,4', style(400_002, '[<=999]000;000\\-0000')],
      ['1,5', style(639_980_102, '0#\\.##\\.##\\.##\\.##')],
      ['1,6', { value: 'Here', hyperlink: { target: 'https://maps.google.com/?q=48.4,9.99' } }],
      ['1,7', style(0.375, 'hh:mm')],
      ['2,1', { value: 'B', comment: { text: 'Ring twice' } }],
      ['200000,9', { value: ' ' }],
    ]),
    merges: [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }],
    rowDefs: new Map([[2, { hidden: true }]]),
  };
  const wide = { name: 'Days', rows: [Array.from({ length: 400 }, (_, day) => day)] };
  expect(await read(await writeXlsx({ sheets: [wide, list] }))).toMatchObject({
    customers: [
      {
        addressText: 'Uferweg, Ulm, 040-0002',
        phone: '06 39 98 01 02',
        lat: 48.4,
        notes: '09:00\nHouse number: 3-May',
      },
      { addressText: 'Uferweg 2, Ulm', notes: 'Name: Ring twice' },
    ],
    problems: ['2: became_date', '3: hidden_row'],
  });
});

test('the admin can correct the columns, and say that there is no header', async () => {
  const file = 'Hem and Co;3 Quay Road;a@example.com\nTailor Loft;1 Mill Lane;b@example.com';
  expect((await read(file)).problems).toEqual(['1: no_name_column']);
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
    ['BEGIN:VCARD\nFN:Tailor Loft\nEND:VCARD', /vCard .* as CSV/],
    [await writeOds({ sheets: [{ name: 'List', rows: [HEADER] }] }), /OpenDocument .* as XLSX/],
    [
      await writeXlsx({
        sheets: [{ name: 'List', rows: [HEADER] }],
        encryption: { password: 'x', spinCount: 1 },
      }),
      /XLS, or it has a password/,
    ],
    ['Name,Address\n\nA,1 Mill Lane\nB,"2 Mill Lane\nC,3', /Row 4 opens a quotation mark/],
    [`Name,Address\n${'A,B\n'.repeat(50_001)}`, /more than 50,000 rows/],
    [(await workbook([HEADER])).subarray(0, 500), /damaged/],
    [bomb, /unpacks to more than/],
    [understated(bomb), /damaged/],
  ];
  for (const [file, cause] of cases) await expect(read(file)).rejects.toThrow(cause);
});
