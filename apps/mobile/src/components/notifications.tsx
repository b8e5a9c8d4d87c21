import { type Notification, notificationHeadline, taskToOpen } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { openAppSettings } from '@/platform/links';
import { notificationState } from '@/platform/notifications';
import { useNow, useSession } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { CornerCount } from './badge';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { formatMoment, joinParts } from './format';
import { Icon } from './icon';
import { surfaces } from './layout';
import { Page } from './page';
import { Touchable } from './touchable';

export function NotificationsBell({ onPress }: { onPress: () => void }): ReactElement {
  const count = useStore(useSession().inbox.store, (state) => state.unreadCount);
  return (
    <Touchable
      aria-label={count > 0 ? `Notifications, ${count} unread` : 'Notifications'}
      onPress={onPress}
      style={styles.bell}
    >
      <View>
        <Icon name="notifications-none" size={24} color={colors.onDark} />
        <CornerCount count={count} />
      </View>
    </Touchable>
  );
}

/** Shown while the phone would stay silent about a new task. */
export function NotificationsOffBanner(): ReactElement | null {
  // It is read again whenever the app returns to the front, as it does from the settings.
  const { data } = useQuery({ queryKey: ['device', 'notifications'], queryFn: notificationState });
  if (data !== 'refused' || !openAppSettings) return null;
  return (
    <Banner
      icon="notifications-off"
      title="Notifications are off"
      lines={['This phone stays silent when a task is assigned or cancelled.']}
      actions={[{ label: 'Turn them on', onPress: openAppSettings }]}
    />
  );
}

interface Props {
  onOpenTask: (id: string) => void;
}

function NotificationRow({
  notification,
  onOpenTask,
}: Props & { notification: Notification }): ReactElement {
  // Opening the list marks it as read, and what was new must still stand out.
  const [isNew] = useState(!notification.isRead);
  const taskId = taskToOpen(notification);
  return (
    <View role="listitem">
      <Touchable
        disabled={!taskId}
        onPress={() => taskId && onOpenTask(taskId)}
        style={[surfaces.card, styles.row]}
      >
        <View style={surfaces.grow}>
          <Text style={isNew ? fonts.strong : fonts.body}>
            {notificationHeadline(notification)}
          </Text>
          <Text numberOfLines={2} style={fonts.detail}>
            {joinParts(notification.taskTitle, notification.text)}
          </Text>
          <Text style={fonts.detail}>
            {joinParts(isNew && 'New', formatMoment(notification.at, useNow()))}
          </Text>
        </View>
        {isNew && <View style={styles.dot} />}
      </Touchable>
    </View>
  );
}

export function NotificationsScreen({ onOpenTask }: Props): ReactElement {
  const { inbox } = useSession();
  const notifications = useStore(inbox.store, (state) => state.notifications);
  const isFocused = useIsFocused();

  useEffect(() => {
    // With no connection they stay unread, which is true enough.
    if (isFocused) inbox.markRead().catch(() => undefined);
  }, [inbox, notifications, isFocused]);

  return (
    <Page>
      {!notifications && (
        <EmptyState
          icon="cloud-off"
          title="Notifications need a connection"
          action={{ label: 'Retry', onPress: inbox.check }}
        />
      )}
      {notifications?.length === 0 && (
        <EmptyState
          icon="notifications-none"
          title="No notifications"
          hint="News about tasks shows here."
        />
      )}
      <View role="list" aria-label="Notifications" style={styles.list}>
        {notifications?.map((notification) => (
          <NotificationRow key={notification.id} {...{ notification, onOpenTask }} />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center' },
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primary },
});
