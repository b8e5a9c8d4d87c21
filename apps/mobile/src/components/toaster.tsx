import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as Sonner } from 'sonner-native';
import { colors, radii, sizes, space } from '@/theme';

export { toast } from 'sonner-native';

const LOOK = {
  style: { backgroundColor: colors.ink, borderRadius: radii.card },
  titleStyle: { color: colors.onDark },
  descriptionStyle: { color: colors.darkMuted },
  actionButtonStyle: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
} as const;

/** Under the header, since the next-step button is at the bottom. */
export function Toaster(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Sonner
      theme="dark"
      position="top-center"
      offset={top + sizes.header}
      visibleToasts={3}
      toastOptions={LOOK}
    />
  );
}
