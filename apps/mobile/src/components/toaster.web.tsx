import type { ReactNode } from 'react';
import { Toaster as Sonner } from 'sonner';
import { useIsDesk } from './layout';
import { colors, radii, sizes, space } from '@/theme';

export { toast } from 'sonner';

/** Clears the tab bar and the next-step button above it. */
const BOTTOM_CLEARANCE = { bottom: 148 };

const LOOK = {
  style: { background: colors.ink, borderRadius: radii.card, padding: space.md, fontSize: 15 },
  actionButtonStyle: {
    height: sizes.touch,
    paddingInline: space.lg,
    borderRadius: radii.small,
    fontSize: 15,
    fontWeight: 600,
    background: colors.darkField,
    color: colors.darkBrand,
  },
};

export function Toaster(): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Sonner
      style={{ fontFamily: 'inherit' }}
      theme="dark"
      position={isDesk ? 'bottom-left' : 'bottom-center'}
      visibleToasts={2}
      expand
      offset={isDesk ? space.lg : BOTTOM_CLEARANCE}
      mobileOffset={BOTTOM_CLEARANCE}
      toastOptions={LOOK}
    />
  );
}
