import { isOpen } from '@dispatch/domain';
import { memo, type ReactElement, useContext, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, fonts, radii, space } from '@/theme';
import { useDraggable, useTooltip } from '../../../days/pointer';
import { useUnreadNoteIds } from '../../../queries/notes';
import { CheckMark } from '../selection/check-box';
import {
  SelectionContext,
  useChecked,
  useSelectingPress,
  useSelection,
} from '../selection/selection';
import { useDaySettings } from './day-context';
import { isSameTile, isUnfinished, type Tile } from './lanes';
import { type TileWords, wordsOf } from './tile-words';

const LINE_HEIGHT = 14;
/** Roughly, at a tile's type size. */
const LETTER_WIDTH = 6.5;
/** Added to a colour, to make it see-through. */
const PALE = '80';

interface Props {
  tile: Tile;
  /** Left out on a phone, where it is a row of a list. */
  width?: number;
  height?: number;
  isOnClock?: boolean;
  isInStop?: boolean;
}

/** An address that is too long gives its street a line without the number, and its district another. */
function addressLines(address: string, width: number): string[] {
  const fits = (text: string): boolean => text.length * LETTER_WIDTH <= width;
  if (fits(address)) return [address];
  const [street = '', ...rest] = address.split(/,\s*/);
  const short = fits(street) ? street : street.replace(/^\d+[a-z]?\s+/i, '');
  return rest.length > 0 ? [short, rest.join(', ')] : [short];
}

/** Lines for which there is no room wrap into a second column, out of sight, so that none is cut in half. */
function BoxText({
  words,
  width = 0,
  height,
  isDone,
}: {
  words: TileWords;
  width?: number;
  height: number;
  isDone: boolean;
}): ReactElement {
  const lines = Math.floor(height / LINE_HEIGHT);
  const twoFrom = (needed: number): number => (lines >= needed ? 2 : 1);
  const address = addressLines(words.place, width);
  const markLines = words.isQuiet ? 1 : twoFrom(5);
  return (
    <View style={[styles.box, { height: lines * LINE_HEIGHT }]}>
      {words.marks.length > 0 && (
        <View style={[styles.marks, { maxHeight: markLines * LINE_HEIGHT }]}>
          {words.marks.map(({ text, color }) => (
            <Text key={text} numberOfLines={1} style={[styles.mark, { color }]}>
              {text}
            </Text>
          ))}
        </View>
      )}
      <Text
        numberOfLines={twoFrom(4)}
        style={[styles.line, isDone ? styles.doneName : styles.name]}
      >
        {words.name}
      </Text>
      {(lines > 3 ? address : [address.join(', ')]).map((line, index) => (
        <Text
          key={index}
          numberOfLines={address.length > 1 ? 1 : twoFrom(6)}
          style={[styles.line, styles.place]}
        >
          {line}
        </Text>
      ))}
      {words.details.map((detail, index) => (
        <Text key={index} numberOfLines={1} style={styles.line}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

function RowText({ words }: { words: TileWords }): ReactElement {
  return (
    <View style={surfaces.grow}>
      <View style={styles.marks}>
        {words.marks.map(({ text, color }) => (
          <Text key={text} style={[fonts.label, { color }]}>
            {text}
          </Text>
        ))}
      </View>
      <Text numberOfLines={1} style={fonts.strong}>
        {words.name}
      </Text>
      {[words.place, joinParts(...words.details)].map(
        (line, index) =>
          !!line && (
            <Text key={index} numberOfLines={1} style={[fonts.detail, styles.rowDetail]}>
              {line}
            </Text>
          ),
      )}
    </View>
  );
}

function Face({ tile, width, height, isOnClock = false, isInStop = false }: Props): ReactElement {
  const day = useDaySettings();
  const { tasks, isFolded, key, stop } = tile;
  const store = useContext(SelectionContext);
  const isSelecting = useSelection((selection) => selection.isSelecting);
  const checked = useChecked(tasks);
  const press = useSelectingPress(tasks, () => (isFolded ? day.onUnfold(key) : day.onOpen(key)));
  const cell = useRef<View>(null);
  useDraggable(cell, () => ({
    tasks: (checked === true ? [...store.getState().tasks.values()] : tasks).filter(({ status }) =>
      isOpen(status),
    ),
    isFromClock: isOnClock,
  }));

  const hasNote = useUnreadNoteIds(tasks).length > 0;
  const words = wordsOf(tile, day, { isInStop, hasNote });
  const { name, place, marks, details, stripe, tone } = words;
  const label = joinParts(
    name,
    place,
    ...marks.map(({ text }) => text),
    ...details,
    !isFolded && `#${tasks[0]?.number}`,
  );
  useTooltip(cell, label);
  const isCurrent = key === day.currentId;
  const isUnfolded = day.unfolded.has(key);
  const isDone = !isUnfinished(tile);

  return (
    <View
      ref={cell}
      testID={isFolded ? `stop-${stop.tasks[0].id}` : `task-${key}`}
      style={styles.cell}
    >
      <Touchable
        {...press}
        aria-label={label}
        aria-current={isCurrent}
        aria-expanded={isFolded && !isSelecting ? isUnfolded : undefined}
        isSelected={isSelecting ? checked === true : undefined}
        style={[
          styles.tile,
          height ? { width, height } : styles.row,
          tone && { backgroundColor: tone.tint + PALE, borderColor: tone.solid + PALE },
          isDone && styles.done,
          { borderLeftColor: stripe },
          (checked === true || isCurrent) && styles.marked,
        ]}
      >
        {!height && isSelecting && <CheckMark checked={checked} />}
        {height ? (
          <BoxText {...{ words, width, isDone }} height={height - 2} />
        ) : (
          <RowText words={words} />
        )}
        {!!height && isSelecting && (
          <View style={styles.tick}>
            <CheckMark checked={checked} size={LINE_HEIGHT} />
          </View>
        )}
        {isFolded && (
          <View style={!!height && styles.fold}>
            <Icon
              name={isUnfolded ? 'expand-less' : 'expand-more'}
              size={height && LINE_HEIGHT}
              color={colors.primary}
            />
          </View>
        )}
      </Touchable>
    </View>
  );
}

export const DayTile = memo(
  Face,
  ({ tile: a, ...before }, { tile: b, ...after }) => shallow(before, after) && isSameTile(a, b),
);

const small = { ...fonts.fixed, lineHeight: LINE_HEIGHT, textAlign: 'left' } as const;

const styles = StyleSheet.create({
  cell: { borderRadius: radii.small, backgroundColor: colors.card },
  tile: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.xs,
    paddingRight: 1,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: colors.borderStrong,
    borderRadius: radii.small / 2,
    backgroundColor: colors.card,
  },
  row: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderLeftWidth: space.xs,
    borderColor: colors.border,
    borderRadius: radii.small,
  },
  done: { borderColor: colors.border, backgroundColor: colors.fill },
  marked: { boxShadow: `0 0 0 2px ${colors.primary}` },
  box: { flex: 1, minWidth: 0, flexWrap: 'wrap', overflow: 'hidden' },
  marks: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm - 2,
    overflow: 'hidden',
  },
  mark: { ...small, fontWeight: '500' },
  line: { ...small, width: '100%', fontWeight: '400', color: colors.mutedOnFill },
  name: { fontWeight: '700', color: colors.ink },
  doneName: { fontWeight: '600' },
  place: { color: colors.text },
  rowDetail: { color: colors.mutedOnFill },
  fold: { position: 'absolute', right: 0, top: 0 },
  tick: { position: 'absolute', right: 0, bottom: 0, backgroundColor: colors.card },
});
