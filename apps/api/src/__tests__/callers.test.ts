import { expect, test } from 'vitest';
import { openShop } from '@dispatch/testing/engines';
import { PASSWORD, tokenOf } from '@dispatch/testing/shop/shop';

test('null stands for an optional field that is left out', async () => {
  const shop = await openShop();
  const { id: customerId } = await shop.addCustomer({ id: null });
  expect(await shop.addTask(undefined, { customerId, id: null, priority: null })).toMatchObject({
    priority: 'normal',
  });
  const body = { name: 'Technician A', email: 'a@example.com', role: null };
  expect((await shop.admin.call('invite', { body })).user.role).toBe('technician');
});

test.each(['München, Hauptstraße 5', 'Hauptstr. 5'])('%s finds the stored address', async (q) => {
  const shop = await openShop();
  await shop.addCustomer({ addressText: 'Hauptstraße 5, 80331 München' });
  expect((await shop.admin.call('geocode', { query: { q } })).results).toHaveLength(1);
});

test('a reset link ends the lock-out that led to it', async () => {
  const shop = await openShop();
  const { id, email } = await shop.hire();
  const signIn = (password) => shop.nobody.outcome('signIn', { body: { email, password } });
  for (let guess = 0; guess < 10; guess += 1) await signIn('not the password');
  expect(await signIn(PASSWORD)).toBe('rate_limited');

  const { link } = await shop.admin.call('renewLink', { id });
  await shop.nobody.call('acceptInvite', {
    body: { token: tokenOf(link), password: 'another password' },
  });
  expect(await signIn('another password')).toBe('ok');
});
