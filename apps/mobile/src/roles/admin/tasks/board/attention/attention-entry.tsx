import { type AttentionItem, type AttentionReason, isOpen } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, type ButtonProps, IconButton } from '@/components/button';
import { formatAgo, joinParts } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { Row, surfaces } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { callPhone } from '@/platform/links';
import { useNow } from '@/queries/session';
import { colors, fonts, space } from '@/theme';
import { textAction } from '../../text-technician';
import { taskName } from '../../../assign/batch';
import { useAcceptWork } from '../../../assign/use-accept-work';
import { useSheetAction } from '../../../assign/use-sheet-action';
import { todayZone } from '@/runtime/shop';
import { useWrite } from '../../../queries/use-write';
import { describeReasons, describeStep, summarise } from './wording';

type Kind = AttentionReason['kind'];

const TO_REASSIGN: Kind[] = ['declined', 'technician_disabled', 'urgent_not_accepted', 'not_seen'];
const TO_RESCHEDULE: Kind[] = ['paused', 'overdue'];
const TO_CALL: Kind[] = ['long_visit', 'urgent_not_accepted', 'not_seen'];
/** The other kinds say for themselves how old they are. */
const WITH_AGE: Kind[] = ['refused', 'declined', 'paused', 'not_seen', 'urgent_not_accepted'];

/** A filled button would crowd the folded line. */
const IN_LINE = { look: 'onBanner', style: { backgroundColor: 'transparent' } } as const;

export interface Move {
  item: AttentionItem;
  to: 'technician' | 'day';
}

export interface EntryActions {
  onOpen: (taskId: string) => void;
  onMove: (move: Move) => void;
}

/** What would settle the entry. */
function buttonsFor(item: AttentionItem, actions: EntryActions): ButtonProps[] {
  const { task } = item;
  const reasonAmong = (kinds: Kind[]): AttentionReason | undefined =>
    isOpen(task.status) ? item.reasons.find(({ kind }) => kinds.includes(kind)) : undefined;

  const phone = reasonAmong(TO_CALL)?.technician?.phone;
  const buttons: ButtonProps[] = [];
  if (phone) buttons.push({ label: 'Call', icon: 'call', onPress: () => callPhone(phone) });
  const text = phone && textAction(task);
  if (text) buttons.push(text);
  if (reasonAmong(TO_RESCHEDULE))
    buttons.push({ label: 'New date', onPress: () => actions.onMove({ item, to: 'day' }) });
  if (reasonAmong(TO_REASSIGN)) {
    const label = task.technicianId ? 'Reassign' : 'Assign';
    buttons.push({ label, onPress: () => actions.onMove({ item, to: 'technician' }) });
  }
  return buttons.length > 0
    ? buttons
    : [{ label: 'Review', onPress: () => actions.onOpen(task.id) }];
}

interface Props extends EntryActions {
  item: AttentionItem;
  isNarrow: boolean;
  /** Cut to the height of the folded line. */
  isBrief?: boolean;
}

export function AttentionEntry({ item, isNarrow, isBrief, ...actions }: Props): ReactElement {
  const { task, refusedSteps } = item;
  const write = useWrite();
  const action = useSheetAction(`${taskName(task)} still needs attention`);
  const now = useNow();
  const problems = isBrief ? [summarise(item, now)] : describeReasons(item, now);
  const age = WITH_AGE.includes(item.kind) && formatAgo(item.since, now);
  const accepting = useAcceptWork(task, item.acceptableEventId);
  const acceptance = item.acceptableEventId && ({ ...accepting.button, look: 'success' } as const);
  const buttons = (acceptance ? [acceptance] : buttonsFor(item, actions)).map((button) => (
    <Button key={button.label} isSmall look="tinted" {...button} {...(isBrief && IN_LINE)} />
  ));

  return (
    <View role="listitem" style={[styles.entry, !isBrief && styles.listed]}>
      <View style={styles.line}>
        <Touchable onPress={() => actions.onOpen(task.id)} style={[surfaces.grow, styles.text]}>
          <Text numberOfLines={isNarrow ? 2 : 1} style={[fonts.detail, styles.customer]}>
            <Text style={styles.title}>{task.customer.name}</Text>
            {` · ${joinParts(task.title, item.taskCount > 1 ? `${item.taskCount} tasks` : `#${task.number}`, age)}`}
          </Text>
          {problems.map((problem) => (
            <Text
              key={problem}
              numberOfLines={isBrief ? 1 : 3}
              style={[fonts.detail, styles.problem]}
            >
              {problem}
            </Text>
          ))}
          {!isBrief &&
            refusedSteps.length > 1 &&
            refusedSteps.map((step) => (
              <Text key={step.id} numberOfLines={3} style={[fonts.detail, styles.step]}>
                {describeStep(step, now)}
              </Text>
            ))}
        </Touchable>
        {!isNarrow && buttons}
        <IconButton
          label="Dismiss"
          icon="close"
          onPress={() =>
            action.run(() =>
              write('dismissAttention', { id: item.id, query: { timeZone: todayZone() } }),
            )
          }
        />
      </View>
      <FieldError error={action.error ?? accepting.error} />
      {accepting.sheet}
      {isNarrow && <Row style={styles.buttons}>{buttons}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: space.md },
  listed: {
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.warningBorder,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  text: { justifyContent: 'center', paddingVertical: space.xs },
  title: { fontWeight: '600', color: colors.ink },
  customer: { color: colors.mutedOnFill },
  problem: { color: colors.warning },
  step: {
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.warningBorder,
    color: colors.text,
  },
  buttons: { paddingVertical: space.xs },
});
