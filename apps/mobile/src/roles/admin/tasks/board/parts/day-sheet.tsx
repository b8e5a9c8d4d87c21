import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { DayChoice, nearDays } from '../../../assign/day-choice';

export { dayFromAddress } from '../../../days/day-from-address';

interface Props {
  /** Undefined is "Any day". */
  onChoose: (day: string | undefined) => void;
  onClose: () => void;
  canClear?: boolean;
}

/** Asks which day the board should show. */
export function DaySheet({ onChoose, onClose, canClear }: Props): ReactElement {
  function choose(day: string | undefined): void {
    onChoose(day);
    onClose();
  }
  return (
    <Sheet title="Show a day" onClose={onClose}>
      <DayChoice presets={nearDays(useNow(), -1)} button={{ label: 'Show' }} onChoose={choose} />
      {canClear && <Button look="quiet" label="Any day" onPress={() => choose(undefined)} />}
    </Sheet>
  );
}
