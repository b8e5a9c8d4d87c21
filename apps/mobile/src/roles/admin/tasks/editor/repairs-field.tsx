import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { joinParts } from '@/components/format';
import { Field } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useSession } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { repairDate, repairsQuery } from './earlier-repairs';
import type { TaskForm } from './use-task-form';

/** What was last done to the ticked machines, and for a new task the tick that passes it on. */
export function RepairsField({
  form,
  isNew,
}: {
  form: TaskForm;
  isNew: boolean;
}): ReactElement | null {
  const { api } = useSession();
  const [customerId, machineIds] = useWatch({
    control: form.control,
    name: ['customerId', 'machineIds'],
  });
  const query = useQuery({
    ...repairsQuery(api, customerId, machineIds),
    enabled: machineIds.length > 0,
  });
  const repairs = (query.data ?? []).filter(
    ({ machineId, taskId }) =>
      machineId && machineIds.includes(machineId) && taskId !== form.saved?.id,
  );
  if (repairs.length === 0) return null;

  const isOne = machineIds.length === 1;
  const repairedCount = new Set(repairs.map(({ machineId }) => machineId)).size;
  return (
    <Field label="Earlier repairs">
      <View style={styles.box}>
        {isOne ? (
          repairs.map((repair) => (
            <View key={repair.taskId}>
              <Text style={[fonts.detail, styles.onFill]}>
                {joinParts(repairDate(repair), repair.title, repair.technicianName)}
              </Text>
              <Text selectable numberOfLines={4} style={fonts.body}>
                {repair.resolutionNote}
              </Text>
            </View>
          ))
        ) : (
          <Text style={fonts.body}>
            {`Found for ${repairedCount} of the ${machineIds.length} machines.`}
          </Text>
        )}
      </View>
      {isNew && (
        <Touchable
          role="checkbox"
          aria-checked={form.addsRepairs}
          style={styles.tick}
          onPress={() => form.setAddsRepairs(!form.addsRepairs)}
        >
          <Icon
            name={form.addsRepairs ? 'check-box' : 'check-box-outline-blank'}
            size={24}
            color={colors.primary}
          />
          <Text style={[fonts.body, surfaces.grow]}>
            {`Put them on ${isOne ? 'the' : 'each'} task for the technician`}
          </Text>
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.md, padding: space.md, borderRadius: radii.card, backgroundColor: colors.fill },
  onFill: { color: colors.mutedOnFill },
  tick: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
