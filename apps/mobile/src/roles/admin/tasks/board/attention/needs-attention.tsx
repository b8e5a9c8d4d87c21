import { ATTENTION_KINDS, type AttentionItem, type Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { MoveSheet } from '../../../assign/move-sheet';
import { useAttention } from '../../../queries/tasks';
import { AttentionEntry, type EntryActions } from './attention-entry';
import { summarise } from './wording';

const SHOWN_PER_TAP = 10;
const TALLEST_AT_DESK = 320;

interface Props extends Pick<EntryActions, 'onOpen' | 'onAssign'> {
  isNarrow: boolean;
}

interface BoxProps extends EntryActions {
  items: AttentionItem[];
  total: number;
  isNarrow: boolean;
}

/** Folded, it is one line that shows the weightiest entry. */
function AttentionBox({ items: byAge, total, ...entry }: BoxProps): ReactElement | null {
  const [shown, setShown] = useState(0);
  const now = useNow();
  const items = [...byAge].sort(
    (a, b) => ATTENTION_KINDS.indexOf(a.kind) - ATTENTION_KINDS.indexOf(b.kind),
  );
  const [first] = items;
  if (!first) return null;
  const isFolded = shown === 0;
  const hasEntryInLine = isFolded && !entry.isNarrow;

  const entries = (
    <>
      <View role="list" aria-label="Needs attention">
        {items.slice(0, shown).map((item) => (
          <AttentionEntry key={item.id} item={item} {...entry} />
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
    </>
  );

  return (
    <View style={styles.box}>
      <View style={styles.line}>
        <Touchable
          aria-expanded={!isFolded}
          onPress={() => setShown(isFolded ? SHOWN_PER_TAP : 0)}
          style={[styles.heading, hasEntryInLine ? styles.besideEntry : surfaces.grow]}
        >
          <Icon name="error-outline" color={colors.warning} />
          <View style={entry.isNarrow && surfaces.grow}>
            <Text style={[fonts.label, styles.warning]}>Needs attention</Text>
            {isFolded && entry.isNarrow && (
              <Text numberOfLines={1} style={[fonts.detail, styles.warning]}>
                {summarise(first, now)}
              </Text>
            )}
          </View>
          <Text style={styles.count}>{total}</Text>
          <Icon name={isFolded ? 'expand-more' : 'expand-less'} color={colors.warning} />
        </Touchable>
        {hasEntryInLine && (
          <View role="list" aria-label="Needs attention" style={surfaces.grow}>
            <AttentionEntry isBrief key={first.id} item={first} {...entry} />
          </View>
        )}
      </View>
      {!isFolded &&
        (entry.isNarrow ? entries : <ScrollView style={styles.scroller}>{entries}</ScrollView>)}
    </View>
  );
}

/** The sheet lives here, since its entry can go away while it is open. */
export function NeedsAttention(props: Props): ReactElement {
  const attention = useAttention();
  const [rescheduling, setRescheduling] = useState<Task>();
  return (
    <>
      {!!attention?.items.length && (
        <AttentionBox {...attention} {...props} onNewDate={setRescheduling} />
      )}
      {rescheduling && (
        <MoveSheet tasks={[rescheduling]} to="day" onClose={() => setRescheduling(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
  line: { flexDirection: 'row' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  besideEntry: { borderRadius: 0, borderRightWidth: 1, borderRightColor: colors.warningBorder },
  warning: { color: colors.warning },
  count: {
    ...fonts.badge,
    overflow: 'hidden',
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    textAlign: 'center',
    color: colors.onDark,
    backgroundColor: colors.warning,
  },
  scroller: { maxHeight: TALLEST_AT_DESK },
  more: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.warningBorder },
});
