import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/queries/session';
import { FoldToggle } from '../folded-text';
import { formatMoment } from '../format';
import { surfaces } from '../layout';
import { colors, fonts, radii, space, statusTones, type Tone, tones } from '@/theme';
import { PhoneLinks } from '../phone-links';
import { noteInWords } from '../ready-reasons';
import { Text } from '../text';
import { TextChange } from './text-change';
import { facts, headline, type TimelineEvent, timeRemark } from './wording';

function toneOf({ kind, toStatus }: TimelineEvent): Tone {
  if (kind === 'refused') return tones.danger;
  return toStatus ? statusTones[toStatus] : tones.neutral;
}

interface EntryProps {
  event: TimelineEvent;
  now: number;
  isCurrent: boolean;
  isLast: boolean;
}

function Entry({ event, now, isCurrent, isLast }: EntryProps): ReactElement {
  const tone = toneOf(event);
  const remark = timeRemark(event);

  const description = event.changes.find(({ field }) => field === 'description');
  const isRefused = event.kind === 'refused';
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.halo, isCurrent && { backgroundColor: `${tone.solid}40` }]}>
          <View
            style={[
              styles.dot,
              { borderColor: tone.solid },
              event.kind === 'status' && { backgroundColor: tone.solid },
            ]}
          />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[surfaces.grow, styles.body, isLast && styles.lastBody]}>
        <Text style={[fonts.strong, isRefused && { color: tone.text }]}>
          {headline(event, now)}
        </Text>
        <Text style={fonts.detail}>
          {formatMoment(event.at, now)}
          {remark && <Text style={styles.remark}>{` · ${remark}`}</Text>}
        </Text>
        {facts(event, now).map((fact, index) => (
          <Text key={index} style={fonts.detail}>
            {fact}
          </Text>
        ))}
        {description && <TextChange before={description.from ?? ''} after={description.to ?? ''} />}
        {event.note && (
          <Text selectable style={[fonts.body, styles.note]}>
            <PhoneLinks text={event.kind === 'note' ? event.note : noteInWords(event.note)} />
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  events: readonly TimelineEvent[];
  /** Only the latest entry shows at first. */
  folds?: boolean;
}

export function Timeline({ events, folds }: Props): ReactElement {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(!folds);
  const shown = isOpen ? events : events.slice(-1);
  if (events.length === 0) return <Text style={fonts.detail}>{t`Nothing has happened yet.`}</Text>;

  const applied = events.filter(({ kind, isLate }) => kind === 'status' && !isLate);
  const current = applied.sort((a, b) => a.version - b.version).at(-1);
  return (
    <>
      <View role="list" aria-label={t`Timeline`}>
        {shown.map((event, index) => (
          <Entry
            key={event.id}
            event={event}
            now={now}
            isCurrent={event === current}
            isLast={index === shown.length - 1}
          />
        ))}
      </View>
      {folds && events.length > 1 && <FoldToggle isOpen={isOpen} onChange={setIsOpen} />}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  halo: { padding: space.xs, borderRadius: radii.round },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: radii.round },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { gap: 2, paddingBottom: space.lg },
  lastBody: { paddingBottom: 0 },
  remark: { color: colors.warning },
  note: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
});
