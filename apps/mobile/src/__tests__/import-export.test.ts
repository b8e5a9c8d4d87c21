import { isIos, phone } from '../../testing/phone';
import type * as Files from '../../testing/phone/files';
import { expectText, signInAs, tap, tapStep, withRealScreens } from '../../testing/screens';
import { shop } from '../../testing/shop';

withRealScreens();

const systemToast = { show: jest.fn() };
jest.doMock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: systemToast,
}));

test('an admin on a phone imports a spreadsheet, and exports the customers again', async () => {
  await signInAs(shop.admin);
  const { files }: typeof Files = require('../../testing/phone/files');
  await tap('Customers', 'tab');
  await tapStep('Import');
  await tapStep('Choose a file');
  expectText('Bring in your customers');

  files.picked = isIos
    ? 'file:///tmp/Inbox/list.csv'
    : 'content://documents/document/primary%3Alist.csv';
  files.stored.set(files.picked, Buffer.from('Name,Address,Make\nNähstube,3 Quay Road,Juki'));
  await tapStep('Choose a file');
  expectText('list.csv', 'Nähstube');
  await tapStep('Import 1 customer and 1 machine');
  await tapStep('Done');
  expectText('3 Quay Road');

  // iOS hands the file to its share sheet. Android writes it to a folder that the user picks.
  let exported: Uint8Array | undefined;
  const share = jest.spyOn(require('react-native').Share, 'share');
  share.mockResolvedValueOnce({ action: 'dismissedAction' }).mockImplementation(async ({ url }) => {
    exported = files.stored.get(url!);
    return { action: 'sharedAction' };
  });
  files.picked = null;
  await tapStep('Export');
  expect(phone.process.toasts).toEqual([]);
  expect(systemToast.show).toHaveBeenCalledTimes(isIos ? 0 : 1);
  files.picked = 'content://documents/tree/Shop';
  await tapStep('Export');
  expect(phone.process.toasts).toMatchObject([{ description: 'customers-2027-03-10.xlsx' }]);

  const body = exported ?? files.stored.get(`${files.picked}/customers-2027-03-10.xlsx`);
  expect(await shop.admin.call('importCustomers', { body: Buffer.from(body!) })).toMatchObject({
    customersAdded: 0,
    matched: expect.arrayContaining([expect.objectContaining({ name: 'Nähstube' })]),
  });
});
