import { type Notification, taskToOpen } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openAppSettings } from '@/platform/links';
import { notificationState } from '@/platform/notifications';
import { keys } from '@/queries/keys';
import { useNow, useSession } from '@/queries/session';
import { usePaged } from '@/queries/use-paged';
import {
  notificationDetail,
  notificationHeadline,
  notificationSubject,
} from '@/runtime/notification-words';
import { colors, fonts, radii, space } from '@/theme';
import { CornerCount } from './badge';
import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { formatMoment, joinParts } from './format';
import { Icon } from './icon';
import { surfaces } from './layout';
import { NextPageState } from './lists/card-list';
import { NotLoaded } from './load-state';
import { Page } from './page';
import { Text } from './text';
import { Touchable } from './touchable';

export function NotificationsBell({ onPress }: { onPress: () => void }): ReactElement {
  const count = useStore(useSession().inbox.store, (state) => state.bellCount);
  return (
    <Touchable
      aria-label={count > 0 ? t`Notifications, ${count} unread` : t`Notifications`}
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
  const { data } = useQuery({ queryKey: keys.alertPermission, queryFn: notificationState });
  if (data !== 'refused' || !openAppSettings) return null;
  return (
    <Banner
      icon="notifications-off"
      title={t`Notifications are off`}
      lines={[t`This phone stays silent when a task is assigned or cancelled.`]}
      actions={[{ label: t`Turn them on`, onPress: openAppSettings }]}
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
  const now = useNow();
  const taskId = taskToOpen(notification);
  const detail = notificationDetail(notification, now);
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
            {notificationSubject(notification)}
          </Text>
          {!!detail && <Text style={[fonts.detail, { color: colors.text }]}>{detail}</Text>}
          <Text style={fonts.detail}>
            {joinParts(isNew && t`New`, formatMoment(notification.at, now))}
          </Text>
        </View>
        {isNew && <View style={styles.dot} />}
      </Touchable>
    </View>
  );
}

export function NotificationsScreen({ onOpenTask }: Props): ReactElement {
  const { api, inbox } = useSession();
  const isFocused = useIsFocused();
  const list = usePaged(
    keys.notifications,
    async (query) => {
      const { notifications: items, nextCursor } = await api.call('listNotifications', { query });
      return { items, nextCursor };
    },
    { subscribed: isFocused },
  );
  const newest = useStore(inbox.store, (state) => state.notifications);
  const notifications = list.items ?? newest;

  const marked = useRef(new Set<string>());
  useEffect(() => {
    const ids = (notifications ?? []).flatMap(({ id, isRead }) =>
      isRead || marked.current.has(id) ? [] : id,
    );
    if (!isFocused || ids.length === 0) return;
    ids.forEach((id) => marked.current.add(id));
    // With no connection they stay unread, which is true enough.
    inbox.markRead(ids).catch(() => ids.forEach((id) => marked.current.delete(id)));
  }, [inbox, notifications, isFocused]);

  return (
    <Page>
      {!notifications && <NotLoaded query={list} />}
      {notifications?.length === 0 && (
        <EmptyState
          icon="notifications-none"
          title={t`No notifications`}
          hint={t`News about tasks shows here.`}
        />
      )}
      <View role="list" aria-label={t`Notifications`} style={styles.list}>
        {notifications?.map((notification) => (
          <NotificationRow key={notification.id} {...{ notification, onOpenTask }} />
        ))}
      </View>
      <NextPageState page={list.nextPage} />
      {list.hasMore && !list.nextPage && (
        <Button isSmall look="quiet" label={t`Show more`} onPress={list.loadMore} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center' },
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primary },
});
