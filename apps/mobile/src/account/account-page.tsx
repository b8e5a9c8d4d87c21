import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, fonts, space, widths } from '@/theme';
import { FormScroll } from '@/components/form-scroll';

interface Props {
  title: string;
  intro: string;
  children: ReactNode;
}

/** The dark page behind every way of signing in. */
export function AccountPage({ title, intro, children }: Props): ReactElement {
  return (
    <SafeAreaView style={styles.page}>
      <FormScroll contentContainerStyle={styles.content}>
        <Text style={fonts.brand}>Service Dispatch</Text>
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
  closer: { marginTop: -space.sm },
  intro: { color: colors.darkMuted, marginBottom: space.sm },
});
