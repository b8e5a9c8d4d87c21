import type { ReactNode } from 'react';
import { Toaster as Sonner } from 'sonner';
import { useIsDesk } from './layout';
import { colors, fonts, radii, sizes, space, widths } from '@/theme';

export { toast } from 'sonner';

/** On a phone the next-step button is at the bottom, and at a desk the pane is on the right. */
const UNDER_HEADER = { top: sizes.header + space.xs };
const BESIDE_RAIL = { left: widths.rail + space.lg, bottom: space.lg };

const { fontSize } = fonts.body;
const LOOK = {
  style: {
    background: colors.ink,
    borderRadius: radii.card,
    padding: space.md,
    fontSize,
    whiteSpace: 'pre-line',
  },
  actionButtonStyle: {
    height: sizes.touch,
    paddingInline: space.lg,
    borderRadius: radii.small,
    fontSize,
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
      position={isDesk ? 'bottom-left' : 'top-center'}
      visibleToasts={3}
      expand
      offset={isDesk ? BESIDE_RAIL : UNDER_HEADER}
      mobileOffset={UNDER_HEADER}
      toastOptions={LOOK}
    />
  );
}
