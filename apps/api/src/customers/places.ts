import type { Place } from '@dispatch/domain';
import { type NotNull, sql as raw } from 'kysely';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import { containsWords } from '../search/folded-text';
import {
  type Address,
  isSameHouse,
  isSamePostcode,
  isSameStreet,
  readAddress,
  streetNameOf,
} from './address';

const PLACES = 10;
const CANDIDATES = 300;
const DISTRICTS = 300;

async function pinnedPlacesWith(sql: Sql, words: string): Promise<Place[]> {
  const rows = await sql
    .selectFrom('customers')
    .select(['addressText', 'lat', 'lon', 'isPinApproximate'])
    .where('deletedAt', 'is', null)
    .where('lat', 'is not', null)
    .where(containsWords('addressSearch', words))
    .orderBy('addressSearch')
    .limit(CANDIDATES)
    .$narrowType<{ lat: NotNull; lon: NotNull }>()
    .execute();
  return rows.map(({ isPinApproximate, ...row }) => ({
    ...row,
    approximate: isPinApproximate === 1,
  }));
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
  const found = await pinnedPlacesWith(db.sql, query.q);
  // The narrowest searches come first, since each stops at a few hundred places.
  const searches = [street && `${street} ${asked.houseNumber}`, street, asked.postcode];
  for (const words of new Set(searches)) {
    for (const place of words ? await pinnedPlacesWith(db.sql, words) : []) {
      const stored = readAddress(place.addressText);
      if (isSameStreet(asked, stored) || isSamePostcode(asked, stored)) found.push(place);
    }
  }
  const distinct = new Map(found.map((place) => [JSON.stringify(place), place]));
  const ranked = [...distinct.values()].map((place) => {
    const stored = readAddress(place.addressText);
    const approximate = place.approximate || !isSameHouse(asked, stored);
    return { place: { ...place, approximate }, rank: closeness(asked, stored) };
  });
  ranked.sort((a, b) => byCloseness(a.rank, b.rank));
  return { results: ranked.slice(0, PLACES).map(({ place }) => place) };
};

/** A district is a tenth of a degree each way, about 10 km. */
export const getShopArea: Handler<'getShopArea'> = async ({ db }) => ({
  places: await db.sql
    .selectFrom('customers')
    .select([raw<number>`avg(lat)`.as('lat'), raw<number>`avg(lon)`.as('lon')])
    .where('deletedAt', 'is', null)
    .where('lat', 'is not', null)
    .groupBy([raw`round(customers.lat * 10)`, raw`round(customers.lon * 10)`])
    .orderBy(raw`count(*)`, 'desc')
    .limit(DISTRICTS)
    .execute(),
});
