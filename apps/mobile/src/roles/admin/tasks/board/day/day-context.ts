import { createContext, useContext } from 'react';
import type { Drop } from '../../../days/pointer';
import type { Lane } from './lanes';

/** What every lane and tile of the shown day has in common. A change here redraws them all. */
export interface DaySettings {
  date: string;
  today: string;
  /** The task that is open over the day. */
  currentId: string | undefined;
  /** How far the clock is slid to the left, out from under the pane. */
  slide: number;
  unfolded: ReadonlySet<string>;
  onUnfold: (key: string) => void;
  onOpen: (taskId: string) => void;
  onDrop: (drop: Drop) => void;
  onBook: (technicianId: string, scheduledTime?: string) => void;
  onAway: (lane: Lane) => void;
}

export const DayContext = createContext<DaySettings | null>(null);

export function useDaySettings(): DaySettings {
  const settings = useContext(DayContext);
  if (!settings) throw new Error('A lane is drawn only inside the day');
  return settings;
}
