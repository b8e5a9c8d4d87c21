import type { Generated } from 'kysely';
import type { PinPrecision, Time } from '@dispatch/domain';

export interface CustomerTables {
  customers: {
    id: string;
    name: string;
    phone: string | null;
    addressText: string;
    lat: number | null;
    lon: number | null;
    pinPrecision: PinPrecision | null;
    notes: string | null;
    version: Generated<number>;
    sortName: string;
    search: string;
    addressSearch: string;
    createdBy: string;
    createdAt: Time;
    updatedAt: Time;
    deletedAt: Time | null;
    /** Hides the row while the import that adds it is still running. */
    importId: string | null;
  };
  machines: {
    seq: number;
    id: string;
    customerId: string;
    brand: string;
    model: string | null;
    serial: string | null;
    notes: string | null;
    version: Generated<number>;
    deletedAt: Time | null;
    importId: string | null;
  };
  imports: {
    id: string;
    written: number;
    total: number;
    updatedAt: Time;
    finishedAt: Time | null;
  };
}

export const CUSTOMER_TABLES = ['customers', 'machines', 'imports'] as const;
