import { distanceM, isRough, type PinPrecision, type Place } from '@dispatch/domain';
import { type NotNull, sql as raw } from 'kysely';
import type { Handler } from '../context/handler';
import { IS_CURRENT } from '../database/current';
import type { Sql } from '../database/database';
import { containsWords } from '../search/folded-text';
import {
  type Address,
  isSameHouse,
  isSamePostcode,
  isSameStreet,
  isSameTown,
  readAddress,
  streetNameOf,
} from './address';

const PLACES = 10;
const CANDIDATES = 300;
const DISTRICTS = 300;

interface Known extends Omit<Place, 'approximate'> {
  address: Address;
}

/** A pin that marks only an area is itself a guess, and so vouches for no other address. */
async function knownPlacesWith(sql: Sql, words: string | undefined): Promise<Known[]> {
  if (!words) return [];
  const rows = await sql
    .selectFrom('customers')
    .select(['addressText', 'lat', 'lon', 'pinPrecision'])
    .where(IS_CURRENT)
    .where('pinPrecision', '!=', 'area')
    .where(containsWords('addressSearch', words))
    .orderBy('addressSearch')
    .limit(CANDIDATES)
    .$narrowType<{ lat: NotNull; lon: NotNull; pinPrecision: NotNull }>()
    .execute();
  return rows.map((row) => ({ ...row, address: readAddress(row.addressText) }));
}

const isNeighbour = (a: Address, b: Address): boolean => isSameStreet(a, b) || isSamePostcode(a, b);

function precisionFor(asked: Address, { address, pinPrecision }: Known): PinPrecision {
  if (isSameHouse(asked, address)) return pinPrecision;
  return isNeighbour(asked, address) ? 'street' : 'area';
}

/** The most central of the known places in the same district or town. */
async function placeInTown(sql: Sql, asked: Address): Promise<Known | undefined> {
  // With no comma, the last word may be the town.
  const areas = asked.areas.length > 0 ? asked.areas : [asked.street.slice(1).slice(-1)];
  for (const names of areas.slice(0, 2)) {
    const places = (await knownPlacesWith(sql, names[0])).filter(({ address }) =>
      isSameTown({ ...asked, areas }, address),
    );
    const median = (key: 'lat' | 'lon'): number =>
      places.map((place) => place[key]).sort((a, b) => a - b)[Math.floor(places.length / 2)] ?? 0;
    const middle = { lat: median('lat'), lon: median('lon') };
    const [central] = places.sort((a, b) => distanceM(a, middle) - distanceM(b, middle));
    if (central) return central;
  }
  return undefined;
}

/** Sorts by: the same house, street, postcode, then words in common, then the nearest number. */
function closeness(asked: Address, stored: Address): number[] {
  const housesApart = Math.abs(parseInt(asked.houseNumber) - parseInt(stored.houseNumber));
  return [
    Number(isSameHouse(asked, stored)),
    Number(isSameStreet(asked, stored)),
    Number(isSamePostcode(asked, stored)),
    asked.words.filter((word) => !/^\d/.test(word) && stored.words.includes(word)).length,
    Number.isNaN(housesApart) ? -Number.MAX_SAFE_INTEGER : -housesApart,
  ];
}

function byCloseness(a: number[], b: number[]): number {
  return a.map((value, index) => (b[index] ?? 0) - value).find(Boolean) ?? 0;
}

export const geocode: Handler<'geocode'> = async ({ db }, { query }) => {
  const asked = readAddress(query.q);
  const street = streetNameOf(asked);
  const found = await knownPlacesWith(db.sql, query.q);
  // The narrowest searches come first, since each stops at a few hundred places.
  const searches = [street && `${street} ${asked.houseNumber}`.trim(), street, asked.postcode];
  for (const words of new Set(searches)) {
    const places = await knownPlacesWith(db.sql, words);
    found.push(...places.filter(({ address }) => isNeighbour(asked, address)));
  }
  const distinct = new Map(found.map((place) => [JSON.stringify(place), place]));
  const ranked = [...distinct.values()]
    .map((place) => ({ place, rank: closeness(asked, place.address) }))
    .sort((a, b) => byCloseness(a.rank, b.rank))
    .map(({ place }) => place);
  const hasNeighbour = ranked.some((place) => precisionFor(asked, place) !== 'area');
  const inTown = hasNeighbour ? undefined : await placeInTown(db.sql, asked);
  const results = (inTown ? [inTown] : ranked.slice(0, PLACES)).map((known) => {
    const { address, ...place } = known;
    const pinPrecision = precisionFor(asked, known);
    return { ...place, pinPrecision, approximate: isRough(pinPrecision) };
  });
  return { results };
};

/** A district is a tenth of a degree each way, about 10 km. */
export const getShopArea: Handler<'getShopArea'> = async ({ db }) => ({
  places: await db.sql
    .selectFrom('customers')
    .select([raw<number>`avg(lat)`.as('lat'), raw<number>`avg(lon)`.as('lon')])
    .where(IS_CURRENT)
    .where('pinPrecision', '!=', 'area')
    .groupBy([raw`round(customers.lat * 10)`, raw`round(customers.lon * 10)`])
    .orderBy(raw`count(*)`, 'desc')
    .limit(DISTRICTS)
    .execute(),
});
