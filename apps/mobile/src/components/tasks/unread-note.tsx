import { inSentence, type TaskEvent } from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow, useSession } from '@/queries/session';
import { storeText, useStoredTexts } from '@/queries/use-stored-text';
import { fonts, tones } from '@/theme';
import { Badge } from '../badge';
import { Banner } from '../banner';
import { formatMoment, joinParts } from '../format';
import { PhoneLinks } from '../phone-links';
import { Text } from '../text';

type Note = Pick<TaskEvent, 'id' | 'byName' | 'at' | 'note'>;

interface NotesProps {
  /** Oldest first. */
  notes: readonly Note[];
  onSeen: () => void;
}

export function NotesBanner({ notes, onSeen }: NotesProps): ReactElement | null {
  const now = useNow();
  const [first] = notes;
  if (!first) return null;

  function headingOf({ byName, at }: Note): string {
    const name = inSentence(byName);
    return joinParts(t`Note from ${name}`, formatMoment(at, now));
  }

  return (
    <Banner
      tone="info"
      icon="chat-bubble-outline"
      title={headingOf(first)}
      actions={[{ label: t`Got it`, onPress: onSeen }]}
    >
      {notes.map((note) => (
        <View key={note.id}>
          {note !== first && (
            <Text style={[fonts.strong, { color: tones.info.text }]}>{headingOf(note)}</Text>
          )}
          <Text selectable style={fonts.body}>
            <PhoneLinks text={note.note ?? ''} />
          </Text>
        </View>
      ))}
    </Banner>
  );
}

export function NoteBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  const label = plural(count, { one: '# new note', other: '# new notes' });
  return <Badge label={label} icon="chat-bubble-outline" tone={tones.info} />;
}

/** The notes by others on these tasks that have not been marked as seen on this device. */
export function useUnreadNotes(tasks: readonly { events: readonly TaskEvent[] }[]): NotesProps {
  const { user } = useSession();
  const keyOf = ({ taskId }: TaskEvent): string => `read-note:${user.id}:${taskId}`;
  const notes = tasks
    .flatMap(({ events }) => events)
    .filter(({ kind, byUserId }) => kind === 'note' && byUserId !== user.id);
  const seenIds = useStoredTexts(notes.map(keyOf));
  return {
    notes: notes.filter(({ id }, index) => seenIds[index]?.includes(id) === false),
    onSeen() {
      for (const key of new Set(notes.map(keyOf)))
        storeText(key, notes.flatMap((note) => (keyOf(note) === key ? note.id : [])).join());
    },
  };
}
