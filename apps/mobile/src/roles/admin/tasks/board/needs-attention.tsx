import { type AttentionItem, inSentence, isOpen, type Task } from '@dispatch/domain';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { formatAgo } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { Row, surfaces } from '@/components/layout';
import { colors, fonts, radii, space } from '@/theme';
import { stepName } from '@/components/timeline/wording';
import { Touchable } from '@/components/touchable';
import { useAction } from '@/components/use-action';
import { callPhone } from '@/platform/links';
import { useNow } from '@/queries/session';
import { useWrite } from '../../queries/use-write';
import { useAttention } from '../../queries/tasks';

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 10;

function problemOf({ kind, technician, note, refusedStatus }: AttentionItem): string {
  const name = inSentence(technician?.name);
  const problems = {
    declined: `Declined by ${name}`,
    refused: `“${stepName(refusedStatus)}” by ${name} was refused`,
    not_seen: `Has not reached the phone of ${name}`,
    urgent_not_accepted: name ? `Urgent, not accepted by ${name}` : 'Urgent, with no technician',
    technician_disabled: `The account of ${name} is disabled`,
  };
  return note ? `${problems[kind]}: ${note}` : problems[kind];
}

interface Props {
  onOpen: (taskId: string) => void;
  onAssign: (task: Task) => void;
}

function Entry({ item, onOpen, onAssign }: Props & { item: AttentionItem }): ReactElement {
  const { task, kind } = item;
  const write = useWrite();
  const dismissal = useAction();
  const now = useNow();
  const phone =
    kind === 'not_seen' || kind === 'urgent_not_accepted' ? item.technician?.phone : null;
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.top}>
        <Touchable onPress={() => onOpen(task.id)} style={[surfaces.grow, styles.text]}>
          <Text numberOfLines={1} style={fonts.strong}>
            {task.title}
          </Text>
          <Text numberOfLines={3} style={[fonts.detail, styles.problem]}>
            {`${problemOf(item)} · ${kind === 'refused' ? 'tapped ' : ''}${formatAgo(item.since, now)}`}
          </Text>
        </Touchable>
        <IconButton
          label="Dismiss"
          icon="close"
          onPress={() => dismissal.run(() => write('dismissAttention', { id: item.id }))}
        />
      </View>
      <FieldError error={dismissal.error} />
      <Row>
        {kind === 'refused' || !isOpen(task.status) ? (
          <Button isSmall look="tinted" label="Review" onPress={() => onOpen(task.id)} />
        ) : (
          <Button
            isSmall
            look="tinted"
            label={task.technicianId ? 'Reassign' : 'Assign'}
            onPress={() => onAssign(task)}
          />
        )}
        {phone && (
          <Button isSmall look="tinted" icon="call" label="Call" onPress={() => callPhone(phone)} />
        )}
      </Row>
    </View>
  );
}

export const NeedsAttention = memo(function NeedsAttention(props: Props): ReactElement | null {
  const items = useAttention()?.items ?? [];
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <View style={styles.box}>
      <Row style={styles.heading}>
        <Icon name="error-outline" color={colors.warning} />
        <Text role="heading" aria-level={2} style={[fonts.section, styles.problem, surfaces.grow]}>
          Needs attention
        </Text>
        <Text style={[fonts.label, styles.problem]}>{items.length}</Text>
      </Row>
      <View role="list" aria-label="Needs attention">
        {items.slice(0, shown).map((item) => (
          <Entry key={item.id} item={item} {...props} />
        ))}
      </View>
      {items.length > shown && (
        <Button
          isSmall
          look="onBanner"
          label={`Show ${Math.min(SHOWN_PER_TAP, items.length - shown)} more`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
          style={styles.more}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.card,
  },
  heading: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.warningTint,
  },
  entry: {
    paddingLeft: space.md,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.warningBorder,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { paddingVertical: space.sm },
  problem: { color: colors.warning },
  more: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.warningBorder },
});
