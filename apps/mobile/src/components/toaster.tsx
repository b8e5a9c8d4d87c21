import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as Sonner } from 'sonner-native';
import { colors, radii, sizes, space } from '@/theme';

export { toast } from 'sonner-native';

/** Clears the tab bar and the next-step button above it. */
const BOTTOM_CLEARANCE = 148;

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

export function Toaster(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Sonner
      theme="dark"
      position="bottom-center"
      offset={bottom + BOTTOM_CLEARANCE}
      visibleToasts={2}
      toastOptions={LOOK}
    />
  );
}
