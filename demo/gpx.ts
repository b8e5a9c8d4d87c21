import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as z from 'zod';
import type { Drive } from './drives';

function degrees(max: number): z.ZodType<number, string> {
  const error = `must be a number from -${max} to ${max}, such as 48.137`;
  return z
    .string(error)
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, error)
    .transform(Number)
    .pipe(z.number(error).min(-max, error).max(max, error));
}

const trackPoint = z.object(
  {
    lat: degrees(90),
    lon: degrees(180),
    time: z.iso
      .datetime({ offset: true, local: true, error: 'must be a time such as 2030-03-04T08:00:00Z' })
      // GPX times are in UTC, also where they do not say so.
      .transform((time) => Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`)),
  },
  'has no lat, lon or time',
);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
});

interface Document {
  gpx?: { trk?: { trkseg?: { trkpt?: unknown[] }[] }[] };
}

/** All the track points of a GPX recording, by time. */
export function parseGpx(text: string): Drive {
  const validity = XMLValidator.validate(text);
  if (validity !== true) {
    throw new Error(`this is not XML in UTF-8 (line ${validity.err.line}: ${validity.err.msg})`);
  }
  const { gpx }: Document = parser.parse(text);
  if (gpx === undefined) throw new Error('this is XML, but not GPX');

  const [first, ...rest] = (gpx.trk ?? [])
    .flatMap(({ trkseg = [] }) => trkseg)
    .flatMap(({ trkpt = [] }) => trkpt)
    .map((element, index) => {
      const point = trackPoint.safeParse(element);
      if (point.success) return point.data;
      const problems = point.error.issues.map((issue) => [...issue.path, issue.message].join(' '));
      throw new Error(`track point ${index + 1}: ${problems.join('; ')}`);
    })
    .sort((a, b) => a.time - b.time);
  if (!first || !rest.some(({ time }) => time > first.time)) {
    throw new Error('a recording needs two track points (<trkpt>) with different times');
  }
  return [
    { lat: first.lat, lon: first.lon, afterMs: 0 },
    ...rest.map(({ lat, lon, time }) => ({ lat, lon, afterMs: time - first.time })),
  ];
}

/** npm runs scripts in the project's root; INIT_CWD is where the command was typed. */
export async function readGpx(file: string): Promise<Drive> {
  try {
    return parseGpx(await readFile(path.resolve(process.env.INIT_CWD ?? '.', file), 'utf8'));
  } catch (error) {
    throw new Error(`Cannot use ${file}: ${(error as Error).message}`, { cause: error });
  }
}
