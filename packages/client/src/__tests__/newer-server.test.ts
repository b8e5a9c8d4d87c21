import { SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { directAdapter } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';
import type { AxiosAdapter } from 'axios';
import { createApi, createServerClock } from '../index';

const KNOWN_TO_NEWER: Record<string, string> = {
  '"kind":"note"': '"kind":"photo","photoUrl":"/photos/1"',
  '"field":"priority"': '"field":"warranty"',
  '"kind":"urgent_not_accepted"': '"kind":"part_missing"',
  '"kind":"assigned"': '"kind":"invoiced"',
  '"type":"repair"': '"type":"installation"',
  '"priority":"urgent"': '"priority":"emergency"',
  '"topics":[': '"topics":["stock"',
  '"title":': '"invoiceNumber":7,"title":',
};

/** Rewrites each reply as a later release might give it. */
function asNewerServer(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const response = await adapter(config);
    const data = Object.entries(KNOWN_TO_NEWER).reduce(
      (text, [known, newer]) => text.replaceAll(known, newer),
      String(response.data),
    );
    return { ...response, data };
  };
}

test('a phone works on with entries and fields that it does not know', async () => {
  const { shop, phone, network, time, taskId, timeline } = await startWorkday();
  network.adapter = asNewerServer(network.adapter);
  await shop.admin.call('addNote', { id: taskId, body: { note: 'The broken part' } });
  await shop.edit(taskId, { priority: 'urgent', title: 'Loose belt' });
  await phone.refresh();
  await phone.tapThrough(taskId, 'accepted');
  await phone.app.work.addNote(taskId, 'On my way');
  await time.pass(SECOND);

  expect(phone.state).toMatchObject({ sync: 'synced', lastError: null });
  expect(phone.shown(taskId)!.events.slice(1, 3)).toMatchObject([
    { kind: 'other', note: 'The broken part' },
    { kind: 'edit', changes: [{ field: 'title' }, { field: 'other' }] },
  ]);
  expect((await timeline()).slice(2)).toEqual(['status accepted', 'note']);
});

test('unknown notifications and attention entries read as general ones, and unknown topics are skipped', async () => {
  const { shop, phone, taskId } = await startWorkday();
  await shop.edit(taskId, { priority: 'urgent' });
  const apiOf = (token: string) =>
    createApi({
      serverUrl: '',
      clock: createServerClock(),
      getToken: () => token,
      adapter: asNewerServer(directAdapter(shop.server)),
    });

  const technician = apiOf(phone.account.token);
  const unknown = (await technician.call('listNotifications')).notifications.at(-1)!;
  expect(unknown).toMatchObject({ kind: 'invoiced', byName: expect.stringContaining('Admin') });
  expect((await technician.call('waitForChanges')).topics).toEqual([]);
  expect((await apiOf(shop.admin.token).call('listAttention')).items).toMatchObject([
    { kind: 'other' },
  ]);
});
