import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { surfaces } from '@/components/layout';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { Header } from '@/navigation/header';
import type { StorageProblem } from '@/platform/storage-error';
import { retryDatabase } from '@/runtime/database';
import { signOut } from '@/runtime/session';
import { space } from '@/theme';

const problems = (): Record<StorageProblem, { title: string; hint: string }> => ({
  other_tab: {
    title: t`The app is open in another tab`,
    hint: t`Use that tab, or close it and try again here.`,
  },
  needs_https: {
    title: t`This address needs HTTPS`,
    hint: t`Without it, a browser cannot keep your work or share your location. Ask your admin for the https address.`,
  },
  private_tab: {
    title: t`This tab cannot keep your work`,
    hint: t`A private tab has no storage, and nor does a browser that blocks site data. Open this address in an ordinary tab.`,
  },
  failed: Platform.select({
    web: {
      title: t`This browser’s storage could not be opened`,
      hint: t`Check the connection and the free space, then try again. Nothing has been deleted.`,
    },
    default: {
      title: t`This phone’s storage could not be opened`,
      hint: t`Free some space and try again. Nothing has been deleted.`,
    },
  }),
});

async function tryAgain(): Promise<void> {
  if (!(await retryDatabase())) throw new Error(t`It still does not open`);
}

export function StorageProblemScreen({ problem }: { problem: StorageProblem }): ReactElement {
  const retry = useGuardedMutation(tryAgain);
  const mayPass = problem === 'other_tab' || problem === 'failed';
  return (
    <View style={surfaces.page}>
      <Header title={t`Service Dispatch`} />
      <EmptyState icon="sd-storage" {...problems()[problem]} />
      <View style={styles.actions}>
        <ErrorBanner message={retry.errorMessage} />
        {mayPass && (
          <Button label={t`Try again`} isBusy={retry.isPending} onPress={() => retry.mutate()} />
        )}
        <Button look="quiet" label={t`Sign out`} onPress={signOut} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'center', width: '100%', maxWidth: 360, gap: space.md, padding: space.lg },
});
