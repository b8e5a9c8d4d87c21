import { LIMITS, type Reply } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { IS_CURRENT } from '../database/current';
import { containsWords } from '../search/folded-text';
import { toCustomer } from '../rows/customer-rows';
import { isSameHouse, readAddress, streetNameOf } from './address';

const MATCHES = 3;
const CANDIDATES = 300;
/** The shortest phone number, less a leading zero. */
const FEWEST_DIGITS = LIMITS.phoneDigits.min - 1;

type Match = Reply<'listSimilarCustomers'>['matches'][number];

/** Without leading zeros, a number's national form is the end of its international one. */
const significantDigits = (phone: string): string => phone.replace(/\D/g, '').replace(/^0+/, '');

function isSameNumber(a: string, b: string): boolean {
  return Math.min(a.length, b.length) >= FEWEST_DIGITS && (a.endsWith(b) || b.endsWith(a));
}

export const listSimilarCustomers: Handler<'listSimilarCustomers'> = async ({ db }, { query }) => {
  const digits = significantDigits(query.phone ?? '');
  const address = readAddress(query.addressText ?? '');
  const street = streetNameOf(address);
  const searches = [
    digits.length >= FEWEST_DIGITS && containsWords('search', digits.slice(-FEWEST_DIGITS)),
    street && containsWords('addressSearch', `${street} ${address.houseNumber.replace(/-/g, ' ')}`),
  ];
  const matches = new Map<string, Match>();
  for (const search of searches) {
    if (!search) continue;
    const rows = await db.sql
      .selectFrom('customers')
      .selectAll()
      .where(IS_CURRENT)
      .where(search)
      .limit(CANDIDATES)
      .execute();
    for (const row of rows) {
      const same: Match['same'] = [];
      if (isSameNumber(digits, significantDigits(row.phone ?? ''))) same.push('phone');
      if (street && isSameHouse(address, readAddress(row.addressText))) same.push('address');
      if (same.length > 0) matches.set(row.id, { customer: toCustomer(row), same });
    }
  }
  return { matches: [...matches.values()].slice(0, MATCHES) };
};
