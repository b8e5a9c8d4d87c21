// A page knows only its language's habit, not the system's switch.
const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export function uses24HourClock(): boolean {
  return !hour12;
}
