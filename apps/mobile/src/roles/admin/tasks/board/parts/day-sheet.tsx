import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { dayProblem } from '@/components/forms/day-picker';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { DayChoice, nearDays } from '../../../assign/day-choice';

/** A day from the address, where anything can be typed. */
export function dayFromAddress(param: string | undefined): string | undefined {
  return param && !dayProblem(param) ? param : undefined;
}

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
