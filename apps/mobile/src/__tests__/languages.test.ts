import { phone, setOnline } from '../../testing/phone';
import {
  expectText,
  launch,
  screen,
  settle,
  tap,
  tapRow,
  type,
  withRealScreens,
} from '../../testing/screens';
import { assignTask, PASSWORD, SERVER_URL, shop } from '../../testing/shop';

withRealScreens();

const { PluralRules } = Intl;
// Hermes has none.
beforeEach(() => void Reflect.deleteProperty(Intl, 'PluralRules'));
afterEach(() => void Object.assign(Intl, { PluralRules }));

test('a phone set to Bengali does a whole task in it, and keeps its work through a change of language', async () => {
  phone.languages = ['ta', 'bn', 'en'];
  const user = await shop.hire();
  const task = await assignTask(user);
  await launch();
  await type('সার্ভারের ঠিকানা', SERVER_URL);
  await tap('সাইন ইন');
  expectText('ইমেইল ঠিকানা লিখুন');
  await type('ইমেইল', user.email);
  await type('পাসওয়ার্ড', PASSWORD);
  await tap('সাইন ইন');

  await assignTask(user, 'Loose belt');
  await settle();
  expect(phone.process.toasts.at(-1)).toMatchObject({ title: 'আপনার জন্য নতুন কাজ' });
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);

  await tapRow(`task-${task.id}`);
  await setOnline(false);
  for (const step of ['গ্রহণ করুন', 'রওনা দিন', 'পৌঁছেছি', 'কাজ শেষ', 'সেভ করুন']) await tap(step);
  expectText('কী করেছেন, অন্তত ৫টি অক্ষরে লিখুন');
  await tap('সুই বদলে চালিয়ে দেখেছি');
  await tap('সেভ করুন');
  await type('কাজের নোট', 'Half a note');

  await tap('প্রোফাইল', 'tab');
  await tap('ফোন নম্বর বদলান');
  await type('ফোন', '12');
  await tap('সেভ করুন');
  expectText(/^ফোন নম্বরে/);
  await type('ফোন', '');
  await tap('বন্ধ করুন');
  await tap('বাংলা');
  await tap('Türkçe');
  expectText('Şifreyi değiştir');
  await tap('İşlerim', 'tab');
  expect(screen().getByLabelText('İş notu').props.value).toBe('Half a note');

  await setOnline(true);
  await settle();
  expect(await shop.task(task)).toMatchObject({
    status: 'completed',
    resolutionNote: 'সুই বদলে চালিয়ে দেখেছি',
  });
});
