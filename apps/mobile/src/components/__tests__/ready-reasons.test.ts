import { msg } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { noteInWords, readyReasons, withReadyReason } from '../ready-reasons';

test('a ready reason is sent in English and read back translated, and typed words stay', () => {
  i18n.loadAndActivate({ locale: 'es', messages: { [msg`Out of area`.id]: 'Fuera de zona' } });
  const note = withReadyReason(readyReasons('decline')[0]!, ' Muy lejos ');

  expect(note).toBe('Out of area\nMuy lejos');
  expect(noteInWords(note)).toBe('Fuera de zona\nMuy lejos');
  expect(noteInWords('Out of area, sorry')).toBe('Out of area, sorry');
});
