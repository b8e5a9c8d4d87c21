import { describeMachine, type Machine, matchesMachine } from '@dispatch/domain';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { joinParts } from '@/components/format';
import { Field } from '@/components/forms/field';
import { FormText } from '@/components/forms/form-fields';
import { SearchField } from '@/components/forms/text-field';
import { Row } from '@/components/layout';
import { Option } from '@/components/lists/option';
import { useShown } from '@/components/lists/use-shown';
import { fonts } from '@/theme';
import { useOpenTasks } from './open-tasks';
import type { TaskForm } from './use-task-form';

const FIRST_ROWS = 5;
const GONE = 'A machine that you picked is no longer on this customer’s list. Untick it';

interface Props {
  form: TaskForm;
  customerId: string;
  machines: Machine[];
  allowsSeveral: boolean;
}

export function MachineText({ form, label }: { form: TaskForm; label: string }): ReactElement {
  return (
    <FormText
      control={form.control}
      name="machineText"
      label={label}
      placeholder="Brand and model, if known"
    />
  );
}

export function MachineField({ form, customerId, machines, allowsSeveral }: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'machineIds' });
  const ticked = field.value;
  const tickedIds = new Set(ticked);
  const [search, setSearch] = useState('');
  const { tasks: openTasks } = useOpenTasks({ customerId, exceptId: form.saved?.id });
  const matches = useMemo(
    () => machines.filter((machine) => matchesMachine(machine, search)),
    [machines, search],
  );
  const { shown, moreButton } = useShown(matches, { first: FIRST_ROWS });
  // Ticked rows beyond the fold follow the others, so that no row moves when it is ticked.
  const alsoTicked = search
    ? []
    : matches.slice(shown.length).filter(({ id }) => tickedIds.has(id));
  const rows = alsoTicked.length <= FIRST_ROWS ? [...shown, ...alsoTicked] : shown;
  const listedIds = new Set(machines.map(({ id }) => id));
  const gone = ticked.filter((id) => !listedIds.has(id));
  const isLong = machines.length > FIRST_ROWS;
  const unticked = matches.filter(({ id }) => !tickedIds.has(id)).map(({ id }) => id);

  function tick(ids: string[]): void {
    field.onChange(ids);
    form.setValue('machineText', '');
  }

  function toggle(id: string): void {
    if (tickedIds.has(id)) tick(ticked.filter((other) => other !== id));
    else tick(allowsSeveral ? [...ticked, id] : [id]);
  }

  const tickSoleMachine = useEffectEvent(() => {
    const isUnsaid = ticked.length === 0 && !form.getValues('machineText');
    if (!form.saved && isUnsaid && machines.length === 1) tick([...listedIds]);
  });
  useEffect(() => tickSoleMachine(), []);

  function detailOf({ id, notes }: Machine): string {
    const booked = openTasks.find(({ machineId }) => machineId === id);
    return joinParts(booked && `Already booked as #${booked.number}`, notes);
  }

  const hasList = machines.length + gone.length > 0;
  return (
    <>
      {hasList && (
        <Field
          label="Machine"
          hint={
            allowsSeveral && machines.length > 1 ? 'Each ticked machine gets a task.' : undefined
          }
          error={gone.length > 0 ? GONE : fieldState.error?.message}
        >
          {isLong && <SearchField label="Find a machine" value={search} onChangeText={setSearch} />}
          {gone.length > 0 && (
            <Option
              isSelected
              title="Removed machine"
              onPress={() => tick(ticked.filter((id) => !gone.includes(id)))}
            />
          )}
          {rows.map((machine) => (
            <Option
              key={machine.id}
              title={describeMachine(machine)}
              detail={detailOf(machine)}
              icon={allowsSeveral ? 'check-box-outline-blank' : 'radio-button-unchecked'}
              isSelected={tickedIds.has(machine.id)}
              onPress={() => toggle(machine.id)}
            />
          ))}
          {isLong && matches.length === 0 && <Text style={fonts.detail}>No machine matches.</Text>}
          {isLong && (
            <Row>
              {moreButton}
              {allowsSeveral && matches.length > 1 && unticked.length > 0 && (
                <Button
                  isSmall
                  look="tinted"
                  label={`Tick all ${matches.length}`}
                  onPress={() => tick([...ticked, ...unticked])}
                />
              )}
              {ticked.length > 1 && (
                <Button isSmall look="quiet" label="Untick all" onPress={() => tick([])} />
              )}
            </Row>
          )}
        </Field>
      )}
      {ticked.length === 0 && (
        <MachineText form={form} label={hasList ? 'Another machine' : 'Machine'} />
      )}
    </>
  );
}
