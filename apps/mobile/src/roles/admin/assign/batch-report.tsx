import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { counted, joinParts } from '@/components/format';
import { fonts, space } from '@/theme';
import { type BatchResult, taskName } from './batch';

interface Props {
  result: BatchResult;
  /** What was done to the others: "moved" or "booked". */
  verb: string;
  onClose: () => void;
}

/** Names the tasks that an action left alone, and why. */
export function BatchReport({ result: { done, refused }, verb, onClose }: Props): ReactElement {
  return (
    <>
      <Banner
        title={`${counted(refused.length, 'task')} ${refused.length === 1 ? 'was' : 'were'} not ${verb}`}
        lines={[done.length > 0 && `${counted(done.length, 'other task')} ${verb}.`]}
      />
      <View role="list" aria-label={`Not ${verb}`} style={styles.list}>
        {refused.map(({ task, message }) => (
          <View key={task.id} role="listitem">
            <Text style={fonts.strong}>{joinParts(taskName(task), task.customer.name)}</Text>
            <Text style={fonts.body}>{message}</Text>
          </View>
        ))}
      </View>
      <Button look="quiet" label="Done" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});
