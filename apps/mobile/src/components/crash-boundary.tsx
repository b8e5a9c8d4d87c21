import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { reportCrash } from '@/platform/crash-reports';
import { EmptyState } from './empty-state';
import { surfaces } from './layout';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View style={surfaces.page}>
      <EmptyState
        icon="error-outline"
        title={t`This screen ran into a problem`}
        hint={t`Everything that you saved is safe.`}
        action={{ label: t`Try again`, onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => reportCrash(error)}>
      {children}
    </ErrorBoundary>
  );
}
