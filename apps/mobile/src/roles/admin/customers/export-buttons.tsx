import { XLSX_TYPE } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { dayOf } from '@/components/format';
import { DayPicker, dayProblem } from '@/components/forms/day-picker';
import { FieldError } from '@/components/forms/field';
import { Sheet } from '@/components/sheets/sheet';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { saveFile } from '@/platform/files';
import { showToast } from '@/platform/toast';
import { useSession } from '@/queries/session';
import { fonts } from '@/theme';
import { todayZone } from '@/runtime/shop';

/** Resolves false when the user decides not to keep the file. */
async function saveWorkbook(name: string, bytes: Uint8Array): Promise<boolean> {
  const isSaved = await saveFile(`${name}.xlsx`, XLSX_TYPE, bytes);
  if (isSaved) showToast('Exported', { description: `${name}.xlsx` });
  return isSaved;
}

export function ExportCustomersButton(): ReactElement {
  const { api, clock } = useSession();
  const download = async (): Promise<boolean> =>
    saveWorkbook(`customers-${dayOf(clock.now())}`, await api.call('exportCustomers'));
  const exporting = useGuardedMutation(download);
  return (
    <>
      <Button
        isSmall
        look="tinted"
        icon="download"
        label="Export"
        isBusy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <FieldError error={exporting.errorMessage} />
    </>
  );
}

/** Calendar days, both included. */
interface Days {
  from: string;
  to: string;
}

function ExportTasksSheet({ onClose, ...first }: Days & { onClose: () => void }): ReactElement {
  const { api } = useSession();
  const [from, setFrom] = useState<string | null>(first.from);
  const [to, setTo] = useState<string | null>(first.to);
  const fromProblem = from ? dayProblem(from) : 'Choose the first day';
  const toProblem = to ? dayProblem(to) : 'Choose the last day';

  async function download(): Promise<void> {
    if (!from || !to || fromProblem || toProblem) return;
    if (to < from) throw new Error('The last day comes before the first');
    const bytes = await api.call('exportTasks', { query: { from, to, timeZone: todayZone() } });
    if (await saveWorkbook(`completed-tasks-${from}-to-${to}`, bytes)) onClose();
  }
  const exporting = useGuardedMutation(download);

  return (
    <Sheet title="Export completed tasks" onClose={onClose}>
      <Text style={fonts.body}>
        One row for each task, with its technician, times, minutes travelling and on site, and
        resolution.
      </Text>
      <DayPicker label="First day" value={from} onChange={setFrom} error={fromProblem} />
      <DayPicker label="Last day" value={to} onChange={setTo} error={toProblem} />
      <FieldError error={exporting.errorMessage} />
      <Button
        icon="download"
        label="Export as XLSX"
        isBusy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
    </Sheet>
  );
}

/** Starts from these days, which the admin can change. */
export function ExportTasksButton(days: Days): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isSmall
        look="tinted"
        icon="download"
        label="Export tasks"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportTasksSheet {...days} onClose={() => setIsOpen(false)} />}
    </>
  );
}
