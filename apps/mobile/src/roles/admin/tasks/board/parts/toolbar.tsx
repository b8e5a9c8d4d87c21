import type { Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useIsDesk } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import type { HomeProps } from '@/navigation/routes';
import { colors, fonts, radii, shadows, space } from '@/theme';
import { SelectButton } from '../selection/selection-bar';

const VIEW_LABELS = { list: 'List', day: 'Day' } as const;
export type BoardView = keyof typeof VIEW_LABELS;

export interface ToolbarProps {
  view: BoardView;
  onView: (view: BoardView) => void;
}

/** What the board hands to List and to Day. */
export interface BoardViewProps extends HomeProps {
  onOpen: (taskId: string) => void;
  onAssign: (task: Task) => void;
  toolbar: ToolbarProps;
  /** Needs attention, for the view to place. */
  attention: ReactElement;
}

/** The board's top line: the switch, then what belongs to the view, then the actions. */
export function Toolbar({
  view,
  onView,
  hasTickBoxes,
  children,
}: ToolbarProps & { hasTickBoxes?: boolean; children: ReactNode }): ReactElement {
  const isDesk = useIsDesk();
  return (
    <View style={styles.toolbar}>
      <View style={styles.views}>
        {(['day', 'list'] as const).map((option) => (
          <Touchable
            key={option}
            isSelected={option === view}
            onPress={() => onView(option)}
            style={styles.view}
          >
            <View style={[styles.thumb, option === view && styles.current]}>
              <Text style={[fonts.strong, option !== view && styles.other]}>
                {VIEW_LABELS[option]}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.middle}>{children}</View>
      {!hasTickBoxes && <SelectButton hasLabel={isDesk} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  views: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.border },
  view: { padding: 3, borderRadius: radii.card },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.card - 3,
  },
  current: { backgroundColor: colors.card, boxShadow: shadows.card },
  other: { color: colors.mutedOnFill },
  middle: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
