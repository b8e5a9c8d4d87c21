import { sql } from 'kysely';

/** For customers and machines: neither deleted, nor written by an import that has yet to finish. */
export const IS_CURRENT = sql<boolean>`"deletedAt" is null and "importId" is null`;
