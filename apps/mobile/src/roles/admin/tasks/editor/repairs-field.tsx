import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { dayOf, formatDate, joinParts } from '@/components/format';
import { Field } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, fonts, radii, space } from '@/theme';
import { useRepairs } from '../../queries/customers';
import type { TaskForm } from './use-task-form';

/** What was last done to the ticked machines, and whether their technician may read it. */
export function RepairsField({ form }: { form: TaskForm }): ReactElement | null {
  const { control } = form;
  const { field } = useController({ control, name: 'showsEarlierRepairs' });
  const [customerId, machineIds] = useWatch({ control, name: ['customerId', 'machineIds'] });
  const isOne = machineIds.length === 1;
  const query = useRepairs(
    customerId,
    { machineId: isOne ? machineIds[0] : undefined },
    machineIds.length > 0,
  );
  const repairs = (query.data ?? []).filter(
    ({ machineId, taskId }) =>
      machineId && machineIds.includes(machineId) && taskId !== form.saved?.id,
  );
  if (repairs.length === 0) return null;

  const repairedCount = new Set(repairs.map(({ machineId }) => machineId)).size;
  return (
    <Field label="Earlier repairs">
      <View style={styles.box}>
        {isOne ? (
          repairs.map(({ taskId, completedAt, title, technicianName, resolutionNote }) => (
            <View key={taskId}>
              <Text style={[fonts.detail, styles.onFill]}>
                {joinParts(formatDate(dayOf(Date.parse(completedAt))), title, technicianName)}
              </Text>
              <Text selectable numberOfLines={4} style={fonts.body}>
                {resolutionNote}
              </Text>
            </View>
          ))
        ) : (
          <Text
            style={fonts.body}
          >{`Found for ${repairedCount} of the ${machineIds.length} machines.`}</Text>
        )}
      </View>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        style={styles.tick}
        onPress={() => field.onChange(!field.value)}
      >
        <Icon
          name={field.value ? 'check-box' : 'check-box-outline-blank'}
          size={24}
          color={colors.primary}
        />
        <Text style={[fonts.body, surfaces.grow]}>Show them to the technician</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.md, padding: space.md, borderRadius: radii.card, backgroundColor: colors.fill },
  onFill: { color: colors.mutedOnFill },
  tick: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
