import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR, SECOND } from '../../time';
import { type Fix, readFixes } from '../fixes';
import { distanceM } from '../../geometry';
import { thin, type Track } from '../thinning';

fc.configureGlobal({ seed: 20300304, numRuns: 200 });

const START = Date.parse('2030-03-04T08:00:00Z');
const DEGREE_M = 111_195;

function fixAt(second: number, northM: number, eastM = 0, accuracyM: number | null = null): Fix {
  return { lat: northM / DEGREE_M, lon: eastM / DEGREE_M, accuracyM, at: START + second * SECOND };
}

const pingsOf = (fixes: Fix[]) =>
  thin(null, fixes, { notBefore: START, now: fixes.at(-1)!.at + 10 * SECOND }).keep;

/** A made-up journey with stops and turns, and so many seconds from each fix to the next. */
function route(
  seconds: fc.Arbitrary<number>,
  accuracyM = fc.option(fc.integer({ min: 3, max: 25 })),
) {
  const leg = fc.record({
    seconds,
    accuracyM,
    speed: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 40 })),
    heading: fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180),
  });
  return fc.array(leg, { minLength: 20, maxLength: 150, size: 'max' }).map((legs) => {
    let [second, north, east] = [0, 0, 0];
    return legs.map(({ seconds, speed, heading, accuracyM }) => {
      second += seconds;
      north += seconds * speed * Math.cos(heading);
      east += seconds * speed * Math.sin(heading);
      return fixAt(second, north, east, accuracyM);
    });
  });
}
const anyRate = fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 70 }));
const denseRate = fc.integer({ min: 1, max: 5 });

describe('on any route', () => {
  test('pings are over 30 s apart only where the device gave no fix in between', () => {
    fc.assert(
      fc.property(route(anyRate), (fixes) => {
        const times = pingsOf(fixes).map(({ at }) => at);
        times.slice(1).forEach((at, index) => {
          const before = times[index]!;
          expect(at).toBeGreaterThan(before);
          if (at - before <= 30 * SECOND) return;
          expect(fixes.filter((fix) => fix.at > before && fix.at < at)).toEqual([]);
        });
        expect(fixes.at(-1)!.at - times.at(-1)!).toBeLessThan(30 * SECOND);
      }),
    );
  });

  test('the dot is within 50 m of every fix', () => {
    fc.assert(
      fc.property(route(anyRate), (fixes) => {
        const pings = pingsOf(fixes);
        const lags = fixes.map((fix) =>
          distanceM(
            fix,
            pings.findLast(({ at }) => at <= fix.at)!,
          ),
        );
        expect(Math.max(...lags)).toBeLessThan(50);
      }),
    );
  });

  test('a dense stream gives no ping before 50 m or 25 s', () => {
    fc.assert(
      fc.property(route(denseRate), (fixes) => {
        const pings = pingsOf(fixes);
        const needless = pings.slice(1).filter((ping, index) => {
          const before = pings[index]!;
          return ping.at - before.at < 25 * SECOND && distanceM(before, ping) < 50;
        });
        expect(needless).toEqual([]);
      }),
    );
  });

  test('batches, repeated deliveries and restarts change nothing', () => {
    fc.assert(
      fc.property(route(anyRate), fc.integer({ min: 1, max: 9 }), (fixes, size) => {
        const pings: Fix[] = [];
        let track: Track | null = null;
        for (let from = 0; from < fixes.length; from += size) {
          const batch = fixes.slice(Math.max(0, from - 2), from + size);
          const result = thin(track, batch, { notBefore: START, now: batch.at(-1)!.at });
          track = JSON.parse(JSON.stringify(result.track));
          pings.push(...result.keep);
        }
        pings.push(...thin(track, [], { notBefore: START, now: Infinity }).keep);
        expect(JSON.stringify(pings)).toBe(JSON.stringify(pingsOf(fixes)));
      }),
    );
  });

  const jump = fc.record({
    index: fc.integer({ min: 1, max: 9 }),
    metres: fc.integer({ min: 2000, max: 900_000 }),
  });
  const moved = (fix: Fix, metres: number) => ({ ...fix, lat: fix.lat + metres / DEGREE_M });

  test('a lone impossible jump leaves no trace', () => {
    fc.assert(
      fc.property(route(denseRate), jump, (fixes, { index, metres }) => {
        const withJump = fixes.with(index, moved(fixes[index]!, metres));
        expect(pingsOf(withJump)).toEqual(pingsOf(fixes.toSpliced(index, 1)));
      }),
    );
  });

  test('a lasting jump is followed within 10 s', () => {
    fc.assert(
      fc.property(route(denseRate), jump, (fixes, { index, metres }) => {
        const jumped = fixes.map((fix, i) => (i < index ? fix : moved(fix, metres)));
        const first = jumped[index]!;
        const followed = pingsOf(jumped).find((ping) => distanceM(ping, first) < 500);
        expect(followed!.at - first.at).toBeLessThanOrEqual(10 * SECOND);
      }),
    );
  });
});

test("drift within a fix's accuracy keeps the pings coming, and the dot still", () => {
  const offsetM = fc.integer({ min: -100, max: 100 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(offsetM, offsetM), { minLength: 12, maxLength: 12 }),
      (drifts) => {
        const indoors = drifts.map(([north, east], index) =>
          fixAt(5 * (index + 1), north, east, 150),
        );
        const pings = pingsOf([fixAt(0, 0, 0, 5), ...indoors]);
        expect(pings.map(({ lat, lon }) => [lat, lon])).toEqual([
          [0, 0],
          [0, 0],
          [0, 0],
        ]);
      },
    ),
  );
});

describe('the first fix after a gap', () => {
  const northOf = (pings: Fix[]) => pings.map(({ lat }) => Math.round(lat * DEGREE_M));

  test.each([25, 60, 1200])('of %i s leaves no trace if the next ones contradict it', (gap) => {
    const fixes = [fixAt(0, 0), fixAt(gap, 1300), fixAt(gap + 4, 0), fixAt(gap + 8, 0)];
    expect(northOf(pingsOf(fixes))).toEqual([0, 0]);
  });

  test('is kept, with its own time, once the next one agrees', () => {
    const fixes = [fixAt(0, 0), fixAt(1200, 1300), fixAt(1205, 1400)];
    expect(thin(null, fixes, { notBefore: START, now: fixes[2]!.at }).keep).toEqual(fixes);
  });

  test('is believed after 10 s if no other comes', () => {
    const at = (second: number) => ({ notBefore: START, now: START + second * SECOND });
    const { track, keep } = thin(null, [fixAt(0, 0), fixAt(1200, 1300)], at(1209));
    expect(northOf(keep)).toEqual([0]);
    expect(northOf(thin(track, [], at(1210)).keep)).toEqual([1300]);
  });
});

test('a fix from before the visit is dropped', () => {
  expect(pingsOf([fixAt(-1200, 5000), fixAt(2, 0)])).toEqual([fixAt(2, 0)]);
});

test('a fix stamped hours ahead does not silence the true ones after it', () => {
  const bounds = { notBefore: START, now: START + 5 * SECOND };
  const { track } = thin(null, [fixAt(3 * 3600, 0)], bounds);
  expect(thin(track, [fixAt(5, 20)], bounds).keep).toEqual([fixAt(5, 20)]);
});

describe("a device's fixes", () => {
  const place = { lat: 48, lon: 11 };

  test('are put in order, with unknown accuracies as null and nonsense left out', () => {
    const fixes = readFixes(
      [
        { ...place, accuracyM: 0, timestamp: START + 2 },
        { ...place, accuracyM: -1, timestamp: START + 1 },
        { ...place, accuracyM: 7.2, timestamp: START + 3.4 },
        { ...place, lat: NaN, timestamp: START },
        { ...place, lon: 181, timestamp: START },
        { ...place, timestamp: Infinity },
      ],
      { now: START, offsetMs: 0 },
    );
    expect(fixes.map(({ at, accuracyM }) => [at - START, accuracyM])).toEqual([
      [1, null],
      [2, null],
      [3, 8],
    ]);
  });

  test("get their true time from the phone's clock or a satellite's", () => {
    const wrongBy = fc.integer({ min: 60 * SECOND, max: 100_000 * HOUR });
    const ageMs = fc.integer({ min: 0, max: 20 * SECOND });
    fc.assert(
      fc.property(
        wrongBy,
        fc.constantFrom(1, -1),
        ageMs,
        fc.boolean(),
        (ms, sign, age, isSatellite) => {
          const offsetMs = sign * ms;
          const timestamp = START - age - (isSatellite ? 0 : offsetMs);
          const [fix] = readFixes([{ ...place, timestamp }], { now: START, offsetMs });
          expect(fix!.at).toBe(START - age);
        },
      ),
    );
  });
});
