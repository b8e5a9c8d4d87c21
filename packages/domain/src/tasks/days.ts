const formats = new Map<string | undefined, Intl.DateTimeFormat>();

/** The calendar day, as YYYY-MM-DD, of an instant in a time zone. With no zone it is this device's. */
export function dayIn(ms: number, timeZone?: string): string {
  const key = timeZone?.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formats.set(key, format);
  const [month, day, year] = format.format(ms).split('/');
  return `${year}-${month}-${day}`;
}
