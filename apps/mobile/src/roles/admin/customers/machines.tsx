import {
  type CustomerDetail,
  describeMachine,
  LIMITS,
  type Machine,
  matchesMachine,
  type Repair,
} from '@dispatch/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { dayOf, formatDay, joinParts } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { SearchField } from '@/components/forms/text-field';
import { Row, Section, surfaces } from '@/components/layout';
import { PhoneLinks } from '@/components/phone-links';
import { Touchable } from '@/components/touchable';
import { useShown } from '@/components/lists/use-shown';
import { useNow } from '@/queries/session';
import { colors, fonts, space } from '@/theme';
import { useRepairs } from '../queries/customers';
import { useSearch } from '../search/use-search';
import { MachineSheet } from './machine-sheet';

const MACHINES_SHOWN = 5;
const REPAIRS_SHOWN = 2;

interface Actions {
  onAddTask: (machineId: string) => void;
  onOpenTask: (taskId: string) => void;
}

function MachineCard({
  machine,
  latest,
  onEdit,
  onAddTask,
  onOpenTask,
}: Actions & { machine: Machine; latest: Repair[] | undefined; onEdit: () => void }): ReactElement {
  const now = useNow();
  const name = describeMachine(machine);
  const [wantsAll, setWantsAll] = useState(false);
  const all = useRepairs(
    machine.customerId,
    { machineId: machine.id, limit: LIMITS.page.max },
    wantsAll,
  );
  const { shown, moreButton } = useShown((wantsAll ? all.data : undefined) ?? latest ?? [], {
    first: REPAIRS_SHOWN,
    label: 'Show earlier repairs',
    onNearEnd: () => setWantsAll(true),
  });
  return (
    <View style={[surfaces.card, styles.card]}>
      <View style={styles.top}>
        <View style={surfaces.grow}>
          <Text style={fonts.strong}>{name}</Text>
          {machine.notes && (
            <Text style={fonts.body}>
              <PhoneLinks text={machine.notes} />
            </Text>
          )}
          {latest?.length === 0 && <Text style={fonts.detail}>No repairs yet</Text>}
          <FieldError error={all.error?.message} />
        </View>
        <IconButton
          label={`Add a task for ${name}`}
          icon="add-task"
          color={colors.primary}
          onPress={() => onAddTask(machine.id)}
        />
        <IconButton label={`Edit ${name}`} icon="edit" color={colors.primary} onPress={onEdit} />
      </View>
      {shown.map(({ taskId, completedAt, title, technicianName, resolutionNote }) => (
        <Touchable key={taskId} onPress={() => onOpenTask(taskId)} style={styles.repair}>
          <Text numberOfLines={1} style={fonts.detail}>
            {joinParts(formatDay(dayOf(Date.parse(completedAt)), now), title, technicianName)}
          </Text>
          <Text numberOfLines={3} style={fonts.body}>
            {resolutionNote}
          </Text>
        </Touchable>
      ))}
      {moreButton && <Row style={styles.more}>{moreButton}</Row>}
    </View>
  );
}

export function Machines({
  customer: { id, machines },
  ...actions
}: Actions & { customer: CustomerDetail }): ReactElement {
  const [editing, setEditing] = useState<{ machine?: Machine } | null>(null);
  const search = useSearch();
  // A machine that was just added comes first, since the end of the list may be folded away.
  const [addedId, setAddedId] = useState<string>();
  const matching = useMemo(
    () => [
      ...machines.filter((machine) => machine.id === addedId),
      ...machines.filter((machine) => machine.id !== addedId && matchesMachine(machine, search.q)),
    ],
    [machines, addedId, search.q],
  );
  const { shown, moreButton } = useShown(matching, {
    first: MACHINES_SHOWN,
    label: 'Show more machines',
  });
  // One more than is shown tells whether there are earlier ones.
  const repairs = useRepairs(id, { limit: REPAIRS_SHOWN + 1 }, machines.length > 0).data;
  const isLong = machines.length > MACHINES_SHOWN;
  return (
    <Section title={isLong ? `Machines (${machines.length})` : 'Machines'}>
      {(isLong || !!search.q) && <SearchField label="Find a machine" {...search.field} />}
      {matching.length === 0 && (
        <Text style={fonts.detail}>{search.q ? 'No machine matches.' : 'None.'}</Text>
      )}
      {shown.map((machine) => (
        <MachineCard
          key={machine.id}
          machine={machine}
          latest={repairs?.filter(({ machineId }) => machineId === machine.id)}
          onEdit={() => setEditing({ machine })}
          {...actions}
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
        {moreButton}
      </Row>
      {editing && (
        <MachineSheet
          customerId={id}
          // The newest copy, or the one that was opened if it has been removed since.
          machine={
            machines.find((machine) => machine.id === editing.machine?.id) ?? editing.machine
          }
          onSaved={(saved) => {
            if (!editing.machine) setAddedId(saved.id);
            setEditing(null);
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  repair: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  more: { paddingBottom: space.sm },
});
