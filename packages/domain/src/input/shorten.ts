/** The first `length` characters. It never cuts inside one. */
export function truncate(text: string, length: number): string {
  return text.length > length ? [...text.slice(0, length * 2)].slice(0, length).join('') : text;
}

/** The start of a text, with an ellipsis where more was left out. */
export function shorten(text: string, length: number): string {
  const start = truncate(text, length);
  return start === text ? text : `${start.trimEnd()}…`;
}
