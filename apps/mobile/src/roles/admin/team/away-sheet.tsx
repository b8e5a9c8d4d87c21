import { isAwayOn, type Member } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { counted, dayOf } from '@/components/format';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { fonts } from '@/theme';
import { DayChoice, nearDays } from '../assign/day-choice';
import { useSheetAction } from '../assign/use-sheet-action';
import { useWrite } from '../queries/use-write';

interface Props {
  member: Member;
  onClose: () => void;
}

export function AwaySheet({ member, onClose }: Props): ReactElement {
  const { id, name, openTaskCount } = member;
  const now = useNow();
  const write = useWrite();
  const action = useSheetAction(`The absence of ${name} was not saved`);
  // The button for it must not vanish between the save and the sheet closing.
  const [wasAway] = useState(isAwayOn(dayOf(now), member));

  const save = (awayUntil: string | null): void =>
    void action.run(async () => {
      await write('setMemberState', { id, body: { awayUntil } });
      if (action.isOpen()) onClose();
    });
  const kept =
    openTaskCount > 0
      ? ` They keep their ${counted(openTaskCount, 'open task')} until you move the work.`
      : '';
  return (
    <Sheet title="Away until" onClose={onClose}>
      <Text style={fonts.body}>
        {`Choose the last day that ${name} is away. Until then they come last when you assign.${kept}`}
      </Text>
      <DayChoice
        isFutureOnly
        presets={nearDays(now, 0)}
        button={{ label: 'Save', isBusy: action.isBusy }}
        onChoose={save}
      >
        <ErrorBanner message={action.error} />
      </DayChoice>
      {wasAway && <Button look="quiet" label="Back at work" onPress={() => save(null)} />}
    </Sheet>
  );
}
