import { outside } from '../../../../testing/outside';
import { isIos } from '../../../../testing/phone';
import { systemClockPicker } from '../../../../testing/phone/pickers';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
afterAll(() => outside.setTimeZone(timeZone));

test('a time is shown and saved as picked, also where the zone has changed its offset', () => {
  // Hermes gives every year today's offset, which in Istanbul is this zone's.
  outside.setTimeZone('Etc/GMT-3');
  const { render, fireEvent } = require('@testing-library/react-native/pure');
  const { PickerInput } = require('../picker-input');
  const onChange = jest.fn();
  const screen = render(<PickerInput mode="time" label="Time" value="09:15" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  const { open } = require('@react-native-community/datetimepicker').DateTimePickerAndroid;
  const props = isIos ? screen.UNSAFE_getByType('DateTimePicker').props : open.mock.lastCall[0];

  const picker = systemClockPicker(props, 'Europe/Istanbul');
  expect(picker.shown).toBe('09:15');
  picker.pick('14:30');
  expect(onChange).toHaveBeenLastCalledWith('14:30');
});
