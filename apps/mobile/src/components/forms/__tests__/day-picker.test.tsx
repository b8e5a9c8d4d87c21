import { outside } from '../../../../testing/outside';
import { isIos } from '../../../../testing/phone';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
afterAll(() => outside.setTimeZone(timeZone));

function openPicker(zone: string, value: string | null) {
  outside.setTimeZone(zone);
  const { act, render, fireEvent } = require('@testing-library/react-native/pure');
  const { DayPicker } = require('../day-picker');
  const onChange = jest.fn();
  const screen = render(<DayPicker label="Scheduled date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Scheduled date' }));
  const { open } = require('@react-native-community/datetimepicker').DateTimePickerAndroid;
  const picker = isIos ? screen.UNSAFE_getByType('DateTimePicker').props : open.mock.lastCall[0];
  // Android's dialog is opened once, and a redraw of the form cannot reach it.
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(isIos ? 1 : 0);
  function pick(instant: Date): string {
    act(() => picker.onValueChange({}, instant));
    return onChange.mock.lastCall[0];
  }
  return { screen, shown: picker.value as Date, pick };
}

test('1 November, picked at 23:30 in UTC−10, is still 1 November in UTC+14', () => {
  const lateEvening = new Date('2027-11-01T23:30:00-10:00');
  const day = openPicker('Pacific/Honolulu', null).pick(lateEvening);
  expect(day).toBe('2027-11-01');

  const { screen, shown, pick } = openPicker('Pacific/Kiritimati', day);
  expect(shown.getTimezoneOffset()).toBe(-14 * 60);
  expect(screen.getByText('Mon 1 Nov 2027')).toBeTruthy();
  expect(pick(shown)).toBe('2027-11-01');
});

test('choosing a day closes the calendar, and passing a month does not', () => {
  const { screen, pick } = openPicker('UTC', '2027-11-01');
  pick(new Date('2027-12-01T12:00:00Z'));
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(isIos ? 1 : 0);
  pick(new Date('2027-12-09T12:00:00Z'));
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(0);
});

test.each([
  ['Pacific/Honolulu', '2027-11-01', 1],
  ['America/Santiago', '2027-09-05', 5],
])('in %s the calendar opens on the stored day, also one with no midnight', (zone, day, date) => {
  const { shown, pick } = openPicker(zone, day);
  expect(shown.getDate()).toBe(date);
  expect(pick(shown)).toBe(day);
});
