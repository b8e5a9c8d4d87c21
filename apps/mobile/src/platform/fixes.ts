import type { DeviceLocation, RawFix } from '@dispatch/domain';
import { t } from '@lingui/core/macro';

export type FixHandler = (fixes: RawFix[]) => Promise<void>;

export interface LocationAccess extends DeviceLocation {
  /** Whether the system would show its dialog; if not, only the settings can allow it. */
  canAsk: boolean;
}

export const noPosition = (): Error =>
  new Error(t`Your position could not be found. Check that location is switched on`);

interface Reading {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

export function toFix({ latitude, longitude, accuracy }: Reading, timestamp: number): RawFix {
  return { lat: latitude, lon: longitude, accuracyM: accuracy, timestamp };
}
