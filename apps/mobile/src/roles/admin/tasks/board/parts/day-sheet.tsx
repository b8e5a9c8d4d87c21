import type { ReactElement } from 'react';
import { dayOf } from '@/components/format';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { DayChoice, weekFrom } from '../../../assign/day-choice';

interface Props {
  onChoose: (day: string) => void;
  onClose: () => void;
}

/** Asks which day the board should show. */
export function DaySheet({ onChoose, onClose }: Props): ReactElement {
  const now = useNow();
  function choose(day: string): void {
    onChoose(day);
    onClose();
  }
  return (
    <Sheet title="Show a day" onClose={onClose}>
      <DayChoice
        presets={weekFrom(dayOf(now, -1), now)}
        button={{ label: 'Show' }}
        onChoose={choose}
      />
    </Sheet>
  );
}
