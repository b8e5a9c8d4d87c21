import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { surfaces } from '@/components/layout';
import { Header } from '@/navigation/header';
import { enableOfflineStart } from '@/platform/offline-start';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';
import { signOut } from '@/runtime/session';
import { useTechnician } from './use-technician';

const PROBLEMS = {
  other_tab: {
    title: 'The app is open in another tab',
    hint: 'Use that tab, or close it and reload this one.',
  },
  needs_https: {
    title: 'This address needs HTTPS',
    hint: 'Without it, a browser cannot keep your work or share your location. Ask your admin for the https address.',
  },
  failed: {
    title: 'This phone’s storage could not be opened',
    hint: 'Free some space and open the app again. Nothing has been deleted.',
  },
};

function KeepCurrent(): null {
  useEffect(enableOfflineStart, []);
  const { work } = useTechnician();
  // The screens read the store; this query only times its refresh.
  useQuery({ queryKey: keys.work, queryFn: () => work.refresh().then(() => null) });
  return null;
}

/** A technician works only where their taps can be stored. */
export function WorkGate({ children }: { children: ReactNode }): ReactElement {
  const { technician, storageProblem } = useSession();
  if (!technician) {
    return (
      <View style={surfaces.page}>
        <Header title="Service Dispatch" />
        <EmptyState
          icon="sd-storage"
          {...PROBLEMS[storageProblem ?? 'failed']}
          action={{ label: 'Sign out', onPress: signOut }}
        />
      </View>
    );
  }
  return (
    <>
      <KeepCurrent />
      {children}
    </>
  );
}
