import type { ReactNode } from 'react';

/** Only a browser prints. */
export const openPrintDialog: (() => void) | undefined = undefined;

export const PrintPage: (props: { children: ReactNode }) => ReactNode = () => null;
