import { type Machine, newMachineInput } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useDraftForm } from '@/components/forms/use-draft-form';
import { Confirmation } from '@/components/sheets/confirm-button';
import { Sheet } from '@/components/sheets/sheet';
import { useSession } from '@/queries/session';
import { useWrite } from '../queries/use-write';

const schema = newMachineInput.omit({ id: true });

interface Props {
  customerId: string;
  machine?: Machine;
  onSaved: (machine: Machine) => void;
  onClose: () => void;
}

export function MachineSheet({ customerId, machine, onSaved, onClose }: Props): ReactElement {
  const { api } = useSession();
  const write = useWrite();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useDraftForm({
    noun: 'machine',
    schema,
    fields: [
      { label: 'Brand', names: ['brand'] },
      { label: 'Model', names: ['model'] },
      { label: 'Serial number', names: ['serial'] },
      { label: 'Notes', names: ['notes'], isText: true },
    ],
    saved: machine,
    startedFor: customerId,
    valuesOf: (saved: Machine | undefined) => ({
      brand: saved?.brand ?? '',
      model: saved?.model ?? '',
      serial: saved?.serial ?? '',
      notes: saved?.notes ?? '',
    }),
    create: (values, id) => api.call('addMachine', { id: customerId, body: { ...values, id } }),
    update: (changes, { id, version }) =>
      api.call('editMachine', { id, body: { ...changes, version } }),
    reload: async (id, conflict) => {
      const { machines } = await api.call('getCustomer', { id: customerId });
      return machines.find((listed) => listed.id === id) ?? Promise.reject(conflict);
    },
  });
  const save = form.saveThen(onSaved);

  if (machine && isRemoving) {
    return (
      <Sheet title="Remove this machine?" onClose={onClose}>
        <Confirmation
          consequence="Its tasks keep showing it."
          confirmLabel="Remove machine"
          onConfirm={() => write('removeMachine', { id: machine.id }).then(onClose)}
          onClose={() => setIsRemoving(false)}
        />
      </Sheet>
    );
  }
  const field = { control: form.control, onSubmitEditing: save };
  return (
    <Sheet
      title={machine ? 'Machine' : 'New machine'}
      hasChanges={form.hasChanges}
      onClose={onClose}
    >
      <FormText {...field} name="brand" kind="name" label="Brand" autoFocus={!machine} />
      <FormText {...field} name="model" kind="code" label="Model" />
      <FormText {...field} name="serial" kind="code" label="Serial number" />
      <FormText
        control={form.control}
        name="notes"
        kind="multiline"
        label="Notes"
        placeholder="Where it stands"
      />
      <SaveButton form={form} label="Save machine" onPress={save} />
      {machine && (
        <Button isSmall look="danger" label="Remove" onPress={() => setIsRemoving(true)} />
      )}
    </Sheet>
  );
}
