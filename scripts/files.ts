import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export function filesIn(entry: string, skipped?: RegExp): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !skipped?.test(name))
    .flatMap((name) => filesIn(path.join(entry, name), skipped));
}
