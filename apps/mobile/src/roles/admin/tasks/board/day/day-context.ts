import { createContext, useContext } from 'react';
import type { Density } from './density';

/** What every lane and tile of the shown day has in common. */
export interface DaySettings extends Density {
  date: string;
  today: string;
  isNarrow: boolean;
  /** The task that is open beside the day. */
  currentId: string | undefined;
  /** Dropped on another lane, with the server's answer still to come. */
  movingIds: ReadonlySet<string>;
  unfolded: ReadonlySet<string>;
  onUnfold: (key: string) => void;
  onOpen: (taskId: string) => void;
}

export const DayContext = createContext<DaySettings | null>(null);

export function useDaySettings(): DaySettings {
  const settings = useContext(DayContext);
  if (!settings) throw new Error('A lane is drawn only inside the day');
  return settings;
}
