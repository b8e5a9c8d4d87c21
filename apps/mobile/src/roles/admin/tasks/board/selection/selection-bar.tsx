import { isOpen, type Task } from '@dispatch/domain';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AddButton, IconButton } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, fonts, radii, shadows, space } from '@/theme';
import { BookAgainSheet } from '../../../assign/book-again-sheet';
import { MoveSheet } from '../../../assign/move-sheet';
import { useMoveSender } from '../../../assign/use-move';
import { refocus } from './focus';
import { SelectionContext, useSelection } from './selection';

type Action = 'technician' | 'day' | 'book';

const ACTIONS: { action: Action; label: string; icon: IconName }[] = [
  { action: 'technician', label: 'Move to a technician', icon: 'engineering' },
  { action: 'day', label: 'Move to a day', icon: 'event' },
  { action: 'book', label: 'Book again', icon: 'event-repeat' },
];

interface Props {
  isNarrow: boolean;
  /** The bar lies clear of the toasts on the left, unless a pane covers the right. */
  hasPane: boolean;
  /** The "+" has the bar's place while nothing is being selected. */
  onAdd?: () => void;
}

/** What can be done with the ticked tasks. */
export function SelectionBar({ isNarrow, hasPane, onAdd }: Props): ReactElement {
  const store = useContext(SelectionContext);
  const {
    tasks: ticked,
    isSelecting,
    clear,
    handOver,
    takeBack,
  } = useSelection((selection) => selection);
  const sender = useMoveSender();
  useEffect(() => sender.onRefused(takeBack), [sender, takeBack]);
  const [sheet, setSheet] = useState<{ action: Action; tasks: Task[] }>();
  const tasks = [...ticked.values()];
  const open = tasks.filter((task) => isOpen(task.status));
  const closeSheet = (): void => setSheet(undefined);
  // The bar's button opened the sheet, and is gone when it closes.
  useEffect(() => sheet && (() => refocus(sheet.tasks[0]?.id)), [sheet]);
  // A slow answer must not clear what has been ticked since.
  const finish = (): void => void (store.getState().tasks === ticked && handOver());

  const buttons = ACTIONS.map(({ action, label, icon }) => {
    const subjects = action === 'book' ? tasks : open;
    const color = subjects.length > 0 ? colors.onDark : colors.muted;
    return (
      <Touchable
        key={action}
        disabled={subjects.length === 0}
        onPress={() => setSheet({ action, tasks: subjects })}
        style={[styles.action, isNarrow ? styles.narrowAction : styles.wideAction]}
      >
        <Icon name={icon} color={color} />
        <Text style={[fonts.label, styles.actionLabel, { color }]}>{label}</Text>
      </Touchable>
    );
  });

  return (
    <>
      {!isSelecting && onAdd && (
        <View style={styles.dock}>
          <AddButton label="New task" onPress={onAdd} />
        </View>
      )}
      {isSelecting && (
        <View style={[styles.dock, { alignItems: hasPane ? 'flex-start' : 'flex-end' }]}>
          <View
            role="toolbar"
            aria-label="Selection"
            style={[styles.bar, isNarrow && styles.narrowBar]}
          >
            <View style={styles.line}>
              <Text
                aria-live="polite"
                style={[fonts.strong, styles.count, isNarrow && surfaces.grow]}
              >
                {tasks.length > 0 ? `${tasks.length} selected` : 'Select tasks'}
              </Text>
              {!isNarrow && buttons}
              <IconButton
                label="Clear selection"
                icon="close"
                color={colors.darkMuted}
                onPress={clear}
              />
            </View>
            {isNarrow && <View style={styles.actions}>{buttons}</View>}
          </View>
        </View>
      )}
      {sheet?.action === 'book' && (
        <BookAgainSheet tasks={sheet.tasks} onBooked={finish} onClose={closeSheet} />
      )}
      {sheet && sheet.action !== 'book' && (
        <MoveSheet tasks={sheet.tasks} to={sheet.action} onMoved={finish} onClose={closeSheet} />
      )}
    </>
  );
}

/** Lets the last rows be scrolled clear of the bar, or of the "+". */
export function SelectionBarSpace({ isNarrow }: Pick<Props, 'isNarrow'>): ReactElement {
  const isSelecting = useSelection((selection) => selection.isSelecting);
  return <View style={isNarrow ? styles.narrowSpace : isSelecting && styles.wideSpace} />;
}

export function SelectButton({ hasLabel }: { hasLabel: boolean }): ReactElement {
  const { isSelecting, start, clear } = useSelection((selection) => selection);
  return (
    <Touchable
      aria-label="Select"
      isSelected={isSelecting}
      onPress={isSelecting ? clear : start}
      style={[styles.select, isSelecting && styles.selecting]}
    >
      <Icon name="checklist" size={22} color={colors.primary} />
      {hasLabel && <Text style={styles.selectLabel}>Select</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dock: {
    ...StyleSheet.absoluteFill,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    padding: space.xs,
    borderRadius: radii.button,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  narrowBar: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  count: { paddingHorizontal: space.md, color: colors.onDark },
  actions: { flexDirection: 'row', gap: space.xs },
  action: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.darkField,
  },
  wideAction: { flexDirection: 'row', gap: space.sm },
  narrowAction: { flex: 1, gap: space.xs, paddingVertical: space.sm },
  actionLabel: { textAlign: 'center' },
  narrowSpace: { height: 136 },
  wideSpace: { height: 64 },
  selectLabel: { ...fonts.strong, color: colors.primary },
  select: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selecting: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
