import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser has a keyboard's focus to move. */
export const usePaneFocus: (pane: RefObject<View | null>, screenKey?: string) => void = () => {};
