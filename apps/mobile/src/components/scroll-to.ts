import { createContext } from 'react';
import type { View } from 'react-native';

/** Brings a field into view. A browser can by itself; on a phone, the surrounding form does it. */
export const ScrollTo = createContext((field: View): void =>
  (field as unknown as Partial<HTMLElement>).scrollIntoView?.({ block: 'nearest' }),
);
