import { describeMachine, type Machine, matchesSearch } from '@dispatch/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/forms/field';
import { FormText } from '@/components/forms/form-fields';
import { SearchField } from '@/components/forms/text-field';
import { Row } from '@/components/layout';
import { Option } from '@/components/lists/option';
import { fonts } from '@/theme';
import type { TaskForm } from './use-task-form';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;
const GONE = 'A machine that you picked is no longer on this customer’s list. Untick it';

interface Props {
  form: TaskForm;
  /** Undefined while they load. */
  machines: Machine[] | undefined;
  allowsSeveral: boolean;
}

export function MachineField({ form, machines, allowsSeveral }: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'machineIds' });
  const ticked = field.value;
  const tickedIds = new Set(ticked);
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(FIRST_ROWS);

  const options = useMemo(
    () => (machines ?? []).map((machine) => ({ id: machine.id, name: describeMachine(machine) })),
    [machines],
  );
  const matches = useMemo(
    () => options.filter(({ name }) => matchesSearch(name, search)),
    [options, search],
  );
  const shown = matches.slice(0, rowCount);
  // Ticked rows beyond the fold follow the others, so that no row moves when it is ticked.
  const alsoTicked = search ? [] : matches.slice(rowCount).filter(({ id }) => tickedIds.has(id));
  const rows = alsoTicked.length <= FIRST_ROWS ? [...shown, ...alsoTicked] : shown;
  const listedIds = new Set(options.map(({ id }) => id));
  const gone = machines ? ticked.filter((id) => !listedIds.has(id)) : [];
  const isLong = options.length > FIRST_ROWS;
  const unticked = matches.filter(({ id }) => !tickedIds.has(id)).map(({ id }) => id);

  function tick(ids: string[]): void {
    field.onChange(ids);
    form.setValue('machineText', '');
  }

  function toggle(id: string): void {
    if (tickedIds.has(id)) tick(ticked.filter((other) => other !== id));
    else tick(allowsSeveral ? [...ticked, id] : [id]);
  }

  const hasList = options.length + gone.length > 0;
  return (
    <>
      {hasList && (
        <Field
          label="Machine"
          hint={
            allowsSeveral && options.length > 1 ? 'Each ticked machine gets a task.' : undefined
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
          {rows.map(({ id, name }) => (
            <Option
              key={id}
              title={name}
              icon={allowsSeveral ? 'check-box-outline-blank' : 'radio-button-unchecked'}
              isSelected={tickedIds.has(id)}
              onPress={() => toggle(id)}
            />
          ))}
          {isLong && matches.length === 0 && <Text style={fonts.detail}>No machine matches.</Text>}
          {isLong && (
            <Row>
              {matches.length > rows.length && (
                <Button
                  isSmall
                  look="quiet"
                  label="Show more"
                  onPress={() => setRowCount(rowCount + MORE_ROWS)}
                />
              )}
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
        <FormText
          control={form.control}
          name="machineText"
          label={hasList ? 'Another machine' : 'Machine'}
          placeholder="Brand and model, if known"
        />
      )}
    </>
  );
}
