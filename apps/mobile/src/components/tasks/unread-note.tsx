import { inSentence, type TaskEvent } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useStoredText } from '@/queries/use-stored-text';
import { useNow, useSession } from '@/queries/session';
import { fonts } from '@/theme';
import { Banner } from '../banner';
import { formatMoment } from '../format';

interface Props {
  taskId: string;
  events: readonly TaskEvent[] | undefined;
}

/** The newest note by someone else, until it is answered or marked as read on this device. */
export function UnreadNote({ taskId, events }: Props): ReactElement | null {
  const { user } = useSession();
  const now = useNow();
  const [readId, markRead] = useStoredText(`read-note:${user.id}:${taskId}`);
  const note = events?.findLast(({ kind }) => kind === 'note');
  if (!note || note.byUserId === user.id || readId === undefined || readId === note.id) return null;
  return (
    <Banner
      tone="info"
      icon="chat-bubble-outline"
      title={`Note from ${inSentence(note.byName)} · ${formatMoment(note.at, now)}`}
      actions={[{ label: 'Got it', onPress: () => markRead(note.id) }]}
    >
      <Text selectable style={fonts.body}>
        {note.note}
      </Text>
    </Banner>
  );
}
