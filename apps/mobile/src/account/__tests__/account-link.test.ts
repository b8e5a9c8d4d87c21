import { readAccountLink, readServerAddress } from '../account-link';

const shop = 'https://shop.example.com';

test.each([
  [' Shop.Example.com ', shop],
  ['HTTPS://shop.example.com/app/tasks', shop],
  ['http://localhost:4000/', 'http://localhost:4000'],
  ['the shop', null],
  ['desk@example.com', null],
  ['ftp://shop.example.com', null],
  ['', null],
])('the server address %j is read as %s', (typed, origin) => {
  expect(readServerAddress(typed)).toBe(origin);
});

test.each([
  [`${shop}/app/setup#token=a-_1`, 'setup'],
  [`Here you go: ${shop}/app/invite#token=a-_1.`, 'invite'],
  [`${shop}/app/setup?token=a-_1`, 'setup'],
  [`Here you go: ${shop}/app/invite?token=a-_1. See you`, 'invite'],
  [`${shop}/app/invite?token=a-_1&server=https://other.example.com`, 'invite'],
  [`servicedispatch://invite?token=a-_1&server=${encodeURIComponent(shop)}`, 'invite'],
])('%s leads to its own shop', (text, kind) => {
  expect(readAccountLink(text)).toEqual({ kind, token: 'a-_1', serverUrl: shop });
});

test.each([
  `${shop}/app/team/invite`,
  `${shop}/app/tasks?token=a`,
  'servicedispatch://invite?token=a',
])('%s is not an account link', (text) => expect(readAccountLink(text)).toBeNull());
