import {
  type CustomerDetail,
  describeMachine,
  type Machine,
  newMachineInput,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { changedFrom, useSavingForm } from '@/components/forms/use-saving-form';
import { Row, Section } from '@/components/layout';
import { Option } from '@/components/lists/option';
import { Confirmation } from '@/components/sheets/confirm-button';
import { Sheet } from '@/components/sheets/sheet';
import { newId } from '@/platform/ids';
import { useWrite } from '../queries/use-write';

interface SheetProps {
  customerId: string;
  machine?: Machine;
  onClose: () => void;
}

function MachineSheet({ customerId, machine, onClose }: SheetProps): ReactElement {
  const [id] = useState(() => machine?.id ?? newId());
  const [isRemoving, setIsRemoving] = useState(false);
  const write = useWrite();
  const form = useSavingForm({
    schema: newMachineInput,
    initial: {
      brand: machine?.brand ?? '',
      model: machine?.model ?? '',
      serial: machine?.serial ?? '',
    },
  });
  const save = form.saveWith(async (values) => {
    const saved =
      machine ?? (await write('addMachine', { id: customerId, body: { ...values, id } }));
    const body = changedFrom(saved, values);
    if (body) await write('editMachine', { id, body });
    onClose();
  });

  if (isRemoving) {
    return (
      <Sheet title="Remove this machine?" onClose={onClose}>
        <Confirmation
          consequence="Its tasks keep showing it."
          confirmLabel="Remove machine"
          onConfirm={() => write('removeMachine', { id }).then(onClose)}
          onClose={() => setIsRemoving(false)}
        />
      </Sheet>
    );
  }
  const field = { control: form.control, onSubmitEditing: save };
  return (
    <Sheet
      title={machine ? 'Machine' : 'New machine'}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText {...field} name="brand" kind="name" label="Brand" autoFocus={!machine} />
      <FormText {...field} name="model" kind="code" label="Model" />
      <FormText {...field} name="serial" kind="code" label="Serial number" />
      <SaveButton form={form} label="Save machine" onPress={save} />
      {machine && (
        <Button isSmall look="danger" label="Remove" onPress={() => setIsRemoving(true)} />
      )}
    </Sheet>
  );
}

export function Machines({ customer }: { customer: CustomerDetail }): ReactElement {
  const [editing, setEditing] = useState<{ machine?: Machine } | null>(null);
  return (
    <Section title="Machines">
      {customer.machines.map((machine) => (
        <Option
          key={machine.id}
          title={describeMachine(machine)}
          icon="edit"
          onPress={() => setEditing({ machine })}
        />
      ))}
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="add"
          label="Add machine"
          onPress={() => setEditing({})}
        />
      </Row>
      {editing && (
        <MachineSheet
          customerId={customer.id}
          machine={editing.machine}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
