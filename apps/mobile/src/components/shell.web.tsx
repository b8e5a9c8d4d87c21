import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toaster } from './toaster';

export function Shell({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaProvider>
      {children}
      <Toaster />
    </SafeAreaProvider>
  );
}
