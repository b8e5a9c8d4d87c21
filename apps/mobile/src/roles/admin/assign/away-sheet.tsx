import {
  type Absence,
  absenceProblem,
  describeReason,
  isAwayOn,
  type User,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { dayOf } from '@/components/format';
import { DayPicker, dayProblem } from '@/components/forms/day-picker';
import { SectionLabel } from '@/components/layout';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { fonts } from '@/theme';
import { formatAbsence } from '../cards/away';
import { useWrite } from '../queries/use-write';
import { DayChoice, weekFrom } from './day-choice';
import { useSheetAction } from './use-sheet-action';

const NO_ABSENCE = { awayFrom: null, awayUntil: null };

interface Props {
  member: Pick<User, 'id' | 'name'> & Absence;
  /** Left out, it is the first day of their absence, or else today. */
  firstDay?: string;
  /** Called in place of `onClose` once an absence is saved. */
  onAway?: (absence: { awayFrom: string; awayUntil: string }) => void;
  onClose: () => void;
}

/** A first day, and then one tap on the last. */
export function AwaySheet({ member, firstDay, onAway, onClose }: Props): ReactElement {
  const { id, name } = member;
  const now = useNow();
  const today = dayOf(now);
  const write = useWrite();
  const action = useSheetAction(`The absence of ${name} was not saved`);
  // As the sheet opened, so that nothing moves between the save and its closing.
  const [present] = useState(formatAbsence(member, now) !== null && member);
  const [first, setFirst] = useState<string | null>(
    firstDay ?? ((present && present.awayFrom) || today),
  );
  const [problem, setProblem] = useState<string>();
  const firstProblem = first === null ? 'Choose the first day' : dayProblem(first);
  const start = !first || firstProblem || first < today ? today : first;

  const save = (body: Absence, onSaved: () => void): void =>
    void action.run(async () => {
      await write('setMemberState', { id, body });
      if (action.isOpen()) onSaved();
    });

  function chooseLast(awayUntil: string): void {
    if (!first || firstProblem) return;
    const absence = { awayFrom: first, awayUntil };
    const reason = absenceProblem(absence);
    setProblem(reason ? describeReason({ reason }) : undefined);
    if (!reason) save(absence, onAway ? () => onAway(absence) : onClose);
  }

  return (
    <Sheet title={`Mark ${name} away`} onClose={onClose}>
      <Text style={fonts.body}>
        {present
          ? `${formatAbsence(present, now)}. New days replace these.`
          : 'On these days they come last when you assign. Their tasks stay theirs until you move them.'}
      </Text>
      <DayPicker label="First day" value={first} onChange={setFirst} error={firstProblem} />
      <SectionLabel>Last day</SectionLabel>
      <DayChoice
        isFutureOnly
        presets={weekFrom(start, now)}
        button={{ label: 'Save', isBusy: action.isBusy }}
        onChoose={chooseLast}
      >
        <ErrorBanner message={problem ?? action.error} />
      </DayChoice>
      {present && (
        <Button
          look="quiet"
          label={isAwayOn(today, present) ? 'Back at work' : 'Remove this absence'}
          onPress={() => save(NO_ABSENCE, onClose)}
        />
      )}
    </Sheet>
  );
}
