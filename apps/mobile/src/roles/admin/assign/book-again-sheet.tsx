import { inSentence, type Task } from '@dispatch/domain';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Chip, Chips } from '@/components/chip';
import { dayOf, formatDay } from '@/components/format';
import { Field } from '@/components/forms/field';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { useNow } from '@/queries/session';
import { useWrite } from '../queries/use-write';
import { type BatchResult, describeTasks, inBatches } from './batch';
import { BatchSheet, useBatch } from './batch-sheet';
import { DayChoice } from './day-choice';

const MONTHS_OFFERED = [3, 6, 12];

interface Props {
  tasks: readonly Task[];
  onClose: () => void;
  onBooked?: (copies: Task[]) => void;
}

function presetsFrom(nowMs: number): Record<string, string> {
  const inMonths = MONTHS_OFFERED.map((months): [string, string] => [
    `In ${months} months`,
    dayjs(dayOf(nowMs)).add(months, 'month').format('YYYY-MM-DD'),
  ]);
  return { Tomorrow: dayOf(nowMs, 1), ...Object.fromEntries(inMonths) };
}

/** The one active technician who had all of the tasks, if there is one. */
function formerTechnician(tasks: readonly Task[]): Task['technician'] {
  const technician = tasks[0]?.technician;
  const isShared = tasks.every((task) => task.technicianId === technician?.id);
  return isShared && technician?.state === 'active' ? technician : null;
}

/** Makes a linked copy of one task or many, for a later day. */
export function BookAgainSheet({ tasks: opened, onClose, onBooked }: Props): ReactElement {
  const [tasks] = useState(opened);
  // Kept for as long as the sheet is open, so that a second try after a lost reply adds nothing.
  const [copyIds] = useState(() => new Map(opened.map(({ id }) => [id, newId()])));
  const [technicianId, setTechnicianId] = useState<string>();
  const write = useWrite();
  const batch = useBatch(tasks, 'booked', onClose);
  const now = useNow();
  const former = formerTechnician(tasks);

  async function book(scheduledFor: string): Promise<BatchResult> {
    const result = await inBatches(tasks, async (part) => {
      const copies = part.map(({ id }) => ({ id, newId: copyIds.get(id) }));
      const body = { tasks: copies, scheduledFor, technicianId };
      const { booked, refused } = await write('bookAgain', { body });
      return { done: booked, refused };
    });
    // An earlier try may have been applied, so the day is the server's.
    const day = result.done[0]?.scheduledFor;
    if (day && result.refused.length === 0) {
      showToast(`${describeTasks(result.done)} booked for ${formatDay(day, now)}`);
      onBooked?.(result.done);
    }
    return result;
  }

  return (
    <BatchSheet title="Book again" batch={batch}>
      <DayChoice
        isFutureOnly
        presets={presetsFrom(now)}
        button={{ label: 'Book', isBusy: batch.isBusy }}
        onChoose={(day) => batch.run(() => book(day))}
      >
        {former && (
          <Field label="Technician">
            <Chips>
              <Chip
                label="Decide later"
                isSelected={!technicianId}
                onPress={() => setTechnicianId(undefined)}
              />
              <Chip
                label={`${inSentence(former.name)} again`}
                isSelected={!!technicianId}
                onPress={() => setTechnicianId(former.id)}
              />
            </Chips>
          </Field>
        )}
      </DayChoice>
    </BatchSheet>
  );
}
