import type { ReactElement } from 'react';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { DayChoice, nearDays } from '../../../assign/day-choice';

interface Props {
  onChoose: (day: string) => void;
  onClose: () => void;
}

/** Asks which day the board should show. */
export function DaySheet({ onChoose, onClose }: Props): ReactElement {
  function choose(day: string): void {
    onChoose(day);
    onClose();
  }
  return (
    <Sheet title="Show a day" onClose={onClose}>
      <DayChoice presets={nearDays(useNow(), -1)} button={{ label: 'Show' }} onChoose={choose} />
    </Sheet>
  );
}
