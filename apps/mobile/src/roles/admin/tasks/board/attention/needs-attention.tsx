import type { AttentionItem } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { useShown } from '@/components/lists/use-shown';
import { NotLoaded } from '@/components/load-state';
import { Sheet } from '@/components/sheets/sheet';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { MoveSheet } from '../../../assign/move-sheet';
import { useAttention, useStopTasks } from '../../../queries/tasks';
import { AttentionEntry, type EntryActions, type Move } from './attention-entry';
import { summarise } from './wording';

const TALLEST_AT_DESK = 264;

/** Keeps the board in sight at a desk, and says for as long as there is more to scroll to. */
function Scroller({ children }: { children: ReactNode }): ReactElement {
  const view = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [top, setTop] = useState(0);
  const isAtEnd = top + TALLEST_AT_DESK >= height - space.xs;
  return (
    <>
      <ScrollView
        ref={view}
        style={styles.scroller}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setTop(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_, contentHeight) => setHeight(contentHeight)}
      >
        {children}
      </ScrollView>
      {height > TALLEST_AT_DESK + space.xs && (
        <Button
          isSmall
          look="onBanner"
          icon={isAtEnd ? 'arrow-upward' : 'arrow-downward'}
          label={isAtEnd ? 'To the top' : 'More below'}
          onPress={() => view.current?.scrollTo({ y: isAtEnd ? 0 : top + 0.8 * TALLEST_AT_DESK })}
          style={styles.more}
        />
      )}
    </>
  );
}

interface BoxProps extends EntryActions {
  items: AttentionItem[];
  total: number;
  isNarrow: boolean;
  isOutOfDate: boolean;
}

/** Folded, it is one line that shows the weightiest entry. */
function AttentionBox({ items, total, isOutOfDate, ...entry }: BoxProps): ReactElement | null {
  const [isFolded, setIsFolded] = useState(true);
  const { shown, moreButton } = useShown(items, { first: 10 });
  const now = useNow();
  const [first] = items;
  if (!first) return null;
  const hasEntryInLine = isFolded && !entry.isNarrow;

  const entries = (
    <>
      <View role="list" aria-label="Needs attention">
        {shown.map((item) => (
          <AttentionEntry key={item.id} item={item} {...entry} />
        ))}
      </View>
      {moreButton ??
        (total > items.length && (
          <Text
            style={styles.rest}
          >{`${total - items.length} more show as these are settled`}</Text>
        ))}
    </>
  );

  return (
    <View style={styles.box}>
      <View style={styles.line}>
        <Touchable
          aria-expanded={!isFolded}
          onPress={() => setIsFolded(!isFolded)}
          style={[styles.heading, hasEntryInLine ? styles.besideEntry : surfaces.grow]}
        >
          <Icon name={isOutOfDate ? 'cloud-off' : 'error-outline'} color={colors.warning} />
          <View style={entry.isNarrow && surfaces.grow}>
            <Text style={[fonts.label, styles.warning]}>Needs attention</Text>
            {(isOutOfDate || (isFolded && entry.isNarrow)) && (
              <Text numberOfLines={1} style={[fonts.detail, styles.warning]}>
                {isOutOfDate ? 'Could not be refreshed' : summarise(first, now)}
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
      {!isFolded && (entry.isNarrow ? entries : <Scroller>{entries}</Scroller>)}
    </View>
  );
}

/** An entry that stands for a stop moves all of its open tasks. */
function EntryMove({ item, to, onClose }: Move & { onClose: () => void }): ReactElement {
  const isStop = item.taskCount > 1;
  const stop = useStopTasks(item.task, isStop);
  const fresh = stop.isFetchedAfterMount ? stop.data : undefined;
  if (isStop && !fresh) {
    return (
      <Sheet title={item.task.customer.name} onClose={onClose}>
        <NotLoaded query={stop} />
      </Sheet>
    );
  }
  return (
    <MoveSheet tasks={isStop && fresh?.length ? fresh : [item.task]} to={to} onClose={onClose} />
  );
}

/** The sheet lives here, since its entry can go away while it is open. */
export function NeedsAttention(props: Pick<BoxProps, 'isNarrow' | 'onOpen'>): ReactElement {
  const { data, error, refetch } = useAttention();
  const [move, setMove] = useState<Move>();
  return (
    <>
      {data?.items.length ? (
        <AttentionBox {...data} {...props} isOutOfDate={!!error} onMove={setMove} />
      ) : (
        error && (
          <Banner
            icon="cloud-off"
            title="Needs attention could not be loaded"
            actions={[{ label: 'Try again', onPress: () => void refetch() }]}
          />
        )
      )}
      {move && <EntryMove {...move} onClose={() => setMove(undefined)} />}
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
  rest: { ...fonts.detail, padding: space.md, color: colors.warning },
  scroller: { maxHeight: TALLEST_AT_DESK },
  more: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.warningBorder },
});
