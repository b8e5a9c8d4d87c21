import { expect, test } from 'vitest';
import { parseGpx, readGpx } from '../gpx';

const point = (time: string, lat = '48.1') =>
  `<trkpt lat="${lat}" lon="11.5"><time>${time}</time></trkpt>`;
const track = (...points: string[]) => `<trk><trkseg>${points.join('')}</trkseg></trk>`;
const gpx = (...tracks: string[]) =>
  `<?xml version="1.0"?>\n<gpx version="1.1">${tracks.join('')}</gpx>`;

const FIRST = point('2030-03-04T08:00:00Z');
const SECOND = point('2030-03-04T08:00:05Z', '48.2');
const PLAIN = gpx(track(FIRST, SECOND));

test.each([
  ['as written', PLAIN],
  ['with a byte order mark and Windows line ends', `\uFEFF${PLAIN.replace('\n', '\r\n')}`],
  [
    'in several tracks, out of order',
    gpx(track(SECOND), '<trk><trkseg/></trk><trk/>', track(FIRST)),
  ],
  ['with a namespace prefix', PLAIN.replace(/<(\/?)(?=\w)/g, '<$1g:')],
  [
    'with zones of any kind',
    gpx(track(point('2030-03-04T10:00:00.000+02:00'), point('2030-03-04T08:00:05', '48.2'))),
  ],
])('a recording is read %s', (_, text) => {
  expect(parseGpx(text)).toEqual([
    { lat: 48.1, lon: 11.5, afterMs: 0 },
    { lat: 48.2, lon: 11.5, afterMs: 5000 },
  ]);
});

test.each([
  ['', 'not XML'],
  [PLAIN.slice(0, -30), 'not XML'],
  ['<kml></kml>', 'not GPX'],
  [gpx('<wpt lat="48" lon="11"/>'), 'two track points'],
  [gpx(track(FIRST, FIRST)), 'different times'],
  [gpx(track(FIRST, '<trkpt lat="48" lon="11"/>')), 'track point 2: time must be'],
  [gpx(track(FIRST, point('04/03/2030 08:00'))), 'track point 2: time must be'],
  [gpx(track(point('2030-03-04T08:00:05Z', '48,2'))), 'track point 1: lat must be'],
  [gpx(track(point('2030-03-04T08:00:05Z', ''))), 'track point 1: lat must be'],
  [gpx(track(point('2030-03-04T08:00:05Z', '91'))), 'track point 1: lat must be'],
])('a bad recording is refused with its cause (%#)', (text, cause) => {
  expect(() => parseGpx(text)).toThrow(cause);
});

test('a missing file is named', async () => {
  await expect(readGpx('nowhere.gpx')).rejects.toThrow(/Cannot use nowhere.gpx: .*no such file/);
});
