import { instantAt, wallClockAt } from '@dispatch/domain';

interface Props {
  value: Date;
  timeZoneName?: string;
  onValueChange(event: object, picked: Date): void;
}

/** It keeps the day that it was given, on the true clock of its zone (TimePickerModule.java:65). */
export function systemClockPicker(
  { value, timeZoneName, onValueChange }: Props,
  deviceZone: string,
) {
  const zone = timeZoneName ?? deviceZone;
  const { day, time } = wallClockAt(value.getTime(), zone);
  return {
    shown: time,
    pick: (picked: string) => onValueChange({}, new Date(instantAt(day, picked, zone))),
  };
}
