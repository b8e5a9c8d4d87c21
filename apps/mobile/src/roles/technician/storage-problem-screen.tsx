import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { surfaces } from '@/components/layout';
import { useAction } from '@/components/use-action';
import { Header } from '@/navigation/header';
import type { StorageProblem } from '@/platform/storage-error';
import { retryDatabase } from '@/runtime/database';
import { signOut } from '@/runtime/session';
import { space } from '@/theme';

const PROBLEMS: Record<StorageProblem, { title: string; hint: string }> = {
  other_tab: {
    title: 'The app is open in another tab',
    hint: 'Use that tab, or close it and try again here.',
  },
  needs_https: {
    title: 'This address needs HTTPS',
    hint: 'Without it, a browser cannot keep your work or share your location. Ask your admin for the https address.',
  },
  private_tab: {
    title: 'This tab cannot keep your work',
    hint: 'A private tab has no storage, and nor does a browser that blocks site data. Open this address in an ordinary tab.',
  },
  failed: Platform.select({
    web: {
      title: 'This browser’s storage could not be opened',
      hint: 'Check the connection and the free space, then try again. Nothing has been deleted.',
    },
    default: {
      title: 'This phone’s storage could not be opened',
      hint: 'Free some space and try again. Nothing has been deleted.',
    },
  }),
};

async function tryAgain(): Promise<void> {
  if (!(await retryDatabase())) throw new Error('It still does not open');
}

export function StorageProblemScreen({ problem }: { problem: StorageProblem }): ReactElement {
  const retry = useAction();
  const mayPass = problem === 'other_tab' || problem === 'failed';
  return (
    <View style={surfaces.page}>
      <Header title="Service Dispatch" />
      <EmptyState icon="sd-storage" {...PROBLEMS[problem]} />
      <View style={styles.actions}>
        <ErrorBanner message={retry.error} />
        {mayPass && (
          <Button label="Try again" isBusy={retry.isBusy} onPress={() => retry.run(tryAgain)} />
        )}
        <Button look="quiet" label="Sign out" onPress={signOut} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'center', width: '100%', maxWidth: 360, gap: space.md, padding: space.lg },
});
