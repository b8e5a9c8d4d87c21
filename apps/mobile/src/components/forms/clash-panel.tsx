import { type ReactElement, useEffect, useRef } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, fonts, radii, space, tones } from '@/theme';
import { Button } from '../button';
import { Row, useIsDesk } from '../layout';
import { MarkedText } from '../marked-text';
import { diffWords } from '../word-diff';

/** How much of the window's height a value may take. A longer one scrolls. */
const TEXT_SHARE = { desk: 0.3, phone: 0.15 };

/** A field that was changed both in the form and by someone else. */
export interface Clash {
  label: string;
  /** The text that both started from, so that what each added can be marked. */
  before?: string;
  theirs: string;
  mine: string;
  keepMine: () => void;
  takeTheirs: () => void;
  combine?: () => void;
}

function Version({
  title,
  text,
  before,
}: {
  title: string;
  text: string;
  before?: string;
}): ReactElement {
  const { height } = useWindowDimensions();
  const maxHeight = height * (useIsDesk() ? TEXT_SHARE.desk : TEXT_SHARE.phone);
  const parts = diffWords(before ?? text, text).filter(({ kind }) => kind !== 'removed');
  const scroller = useRef<ScrollView>(null);

  // Two long versions mostly start alike, so each opens near its first difference.
  function showFirstChange(_width: number, textHeight: number): void {
    const alike = parts[0]?.kind === 'same' ? parts[0].text.length / text.length : 0;
    scroller.current?.scrollTo({ y: textHeight * alike - maxHeight / 2, animated: false });
  }

  return (
    <View role="group" aria-label={title} style={styles.version}>
      <Text style={fonts.detail}>{title}</Text>
      <ScrollView
        ref={scroller}
        onContentSizeChange={showFirstChange}
        tabIndex={0}
        nestedScrollEnabled
        style={{ maxHeight }}
      >
        {parts.length > 0 ? <MarkedText parts={parts} /> : <Text style={fonts.body}>None</Text>}
      </ScrollView>
    </View>
  );
}

/** Shows both values of one clash whole, and asks which to keep. */
export function ClashPanel({ clash, more }: { clash: Clash; more: number }): ReactElement {
  useEffect(() => {
    // A phone has no room for both. In a browser this would take the cursor from the field.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  return (
    <View style={styles.panel}>
      <Text role="alert" style={[fonts.strong, styles.title]}>
        {`Someone else also changed the ${clash.label.toLowerCase()}`}
        {more > 0 && `, and ${more} more`}
      </Text>
      <View style={styles.versions}>
        <Version title="Theirs" text={clash.theirs} before={clash.before} />
        <Version title="Yours" text={clash.mine} before={clash.before} />
      </View>
      <Row>
        <Button isSmall look="onBanner" label="Use theirs" onPress={clash.takeTheirs} />
        <Button isSmall look="onBanner" label="Keep mine" onPress={clash.keepMine} />
        {clash.combine && (
          <Button isSmall look="onBanner" label="Combine" onPress={clash.combine} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: tones.warning.tint,
  },
  title: { color: tones.warning.text },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  version: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
});
