import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, fonts, space, widths } from '@/theme';
import { FormScroll } from '@/components/form-scroll';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { createQueryClient } from '@/queries/query-client';
import { sessionStore } from '@/runtime/session';
import { LanguagePicker } from './language-picker';

const PRODUCT = 'Service Dispatch';

interface Props {
  title: string;
  intro: string;
  /** Only an admin meets it, so it offers no other language. */
  isEnglishOnly?: boolean;
  children: ReactNode;
}

/** The dark page behind every way of signing in. */
export function AccountPage({ title, intro, isEnglishOnly, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isSignedIn = useStore(sessionStore, ({ phase }) => phase === 'signed_in');
  return (
    <SafeAreaView style={styles.page}>
      <FormScroll contentContainerStyle={styles.content}>
        <Row style={styles.top}>
          <Text style={fonts.brand}>{PRODUCT.toUpperCase()}</Text>
          <QueryClientProvider client={queryClient}>
            {!isSignedIn && !isEnglishOnly && <LanguagePicker />}
          </QueryClientProvider>
        </Row>
        <Text role="heading" aria-level={1} style={[fonts.display, styles.closer]}>
          {title}
        </Text>
        <Text style={[fonts.body, styles.intro, styles.closer]}>{intro}</Text>
        {children}
      </FormScroll>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ink },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: widths.list,
    gap: space.lg,
    padding: space.xl,
  },
  top: { justifyContent: 'space-between' },
  closer: { marginTop: -space.sm },
  intro: { color: colors.darkMuted, marginBottom: space.sm },
});
