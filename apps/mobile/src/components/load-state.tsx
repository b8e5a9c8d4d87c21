import { ApiError } from '@dispatch/client';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadable } from '@/queries/use-paged';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { messageOf } from './format';
import { Card } from './layout';
import { colors, radii, space } from '@/theme';

export function isGone(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

function Skeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label={t`Loading`} style={styles.cards}>
      {[0, 1, 2].map((card) => (
        <Card key={card}>
          {(['35%', '80%', '55%'] as const).map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

/** What stands in for data that is not there: still loading, deleted, or out of reach. */
export function NotLoaded({ query }: { query: Loadable }): ReactElement {
  if (!query.error) return <Skeleton />;
  if (isGone(query.error)) {
    return (
      <EmptyState icon="search-off" title={t`Not found`} hint={t`It may have been deleted.`} />
    );
  }
  return (
    <EmptyState
      icon="cloud-off"
      title={t`Could not load this`}
      hint={messageOf(query.error)}
      action={{ label: t`Retry`, onPress: () => query.refetch() }}
    />
  );
}

/** Says that the data on the screen could not be refreshed. */
export function OutOfDateBanner({ query }: { query: Loadable }): ReactElement | null {
  if (!query.error) return null;
  const problem = messageOf(query.error);
  return (
    <Banner
      icon="cloud-off"
      title={t`Not up to date`}
      lines={[t`${problem}. This is what was last loaded.`]}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  bar: { height: 14, borderRadius: radii.small, backgroundColor: colors.border },
});
