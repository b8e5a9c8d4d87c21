import { sql as raw } from 'kysely';
import type { Sql } from '../database';

// Version 1.1 pasted this heading under a description, and then "DATE, TITLE: RESOLUTION" for each
// repair. A resolution can span lines, so only the stored one tells it from what was typed below.
const HEADING = 'Earlier repairs of this machine:';
const LINE_START = /^(\d{1,2} [A-Z][a-z]{2} \d{4}), /;
const CUT_MARK = '…';
const DAY_MS = 86_400_000;

/** How much of the text is one pasted repair, or 0. */
async function pastedLength(sql: Sql, text: string): Promise<number> {
  const [start = '', date] = LINE_START.exec(text) ?? [];
  const midnight = Date.parse(`${date} UTC`);
  if (!date || Number.isNaN(midnight)) return 0;
  // The date was that of the admin's own time zone.
  const { rows } = await raw<{ title: string; resolutionNote: string }>`
    select title, "resolutionNote" from tasks
    where "completedAt" between ${midnight - DAY_MS} and ${midnight + 2 * DAY_MS}`.execute(sql);

  const lengths = rows.flatMap(({ title, resolutionNote }) => {
    // A title may have been edited since, but never a resolution.
    const pastedTitle = text.slice(start.length, text.indexOf(': '));
    return [title, pastedTitle].map((name) => {
      const line = `${start}${name}: ${resolutionNote}`;
      if (name.includes('\n')) return 0;
      if (text.startsWith(line)) return line.length;
      const same = line.split('').findIndex((letter, at) => letter !== text[at]);
      return text[same] === CUT_MARK ? same + 1 : 0;
    });
  });
  return Math.max(0, ...lengths);
}

/** Null when the description holds no pasted repair. */
async function typedPart(sql: Sql, description: string): Promise<string | null> {
  const at = description.indexOf(HEADING);
  let [typed, rest] = ['', description.slice(at + HEADING.length)];
  let hasRepair = false;
  while (rest) {
    const length = rest.startsWith('\n') ? await pastedLength(sql, rest.slice(1)) : 0;
    const nextLine = rest.indexOf('\n', 1);
    const end = length > 0 ? length + 1 : nextLine < 0 ? rest.length : nextLine;
    if (length > 0) hasRepair = true;
    else typed += rest.slice(0, end);
    rest = rest.slice(end);
  }
  return hasRepair ? `${description.slice(0, at).trim()}\n\n${typed.trim()}`.trim() : null;
}

export async function moveOutPastedRepairs(sql: Sql): Promise<void> {
  const { rows } = await raw<{ id: string; description: string }>`
    select id, description from tasks where description like ${`%${HEADING}%`}`.execute(sql);
  for (const { id, description } of rows) {
    const typed = description.includes(HEADING) ? await typedPart(sql, description) : null;
    if (typed === null) continue;
    await raw`update tasks set description = ${typed || null}, "showsEarlierRepairs" = 1
      where id = ${id}`.execute(sql);
  }
}
