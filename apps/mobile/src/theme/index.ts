import type { Status } from '@dispatch/domain';
import type { TextStyle } from 'react-native';
import { colors } from './colors';
import { scaled } from './text-size';

export { colors };

export interface Tone {
  solid: string;
  tint: string;
  text: string;
}

export const statusTones: Record<Status, Tone> = {
  unassigned: { solid: '#F97316', tint: '#FFF7ED', text: '#9A3412' },
  assigned: { solid: '#EAB308', tint: '#FEF9C3', text: '#854D0E' },
  accepted: { solid: '#8B5CF6', tint: '#EDE9FE', text: '#5B21B6' },
  en_route: { solid: '#3B82F6', tint: '#DBEAFE', text: '#1E40AF' },
  on_site: { solid: '#06B6D4', tint: '#CFFAFE', text: '#155E75' },
  completed: { solid: '#22C55E', tint: '#DCFCE7', text: '#166534' },
  cancelled: { solid: '#6B7280', tint: '#F3F4F6', text: '#374151' },
};

export const tones = {
  neutral: statusTones.cancelled,
  good: statusTones.completed,
  info: { solid: colors.accent, tint: colors.primaryTint, text: statusTones.en_route.text },
  warning: { solid: statusTones.assigned.solid, tint: colors.warningTint, text: colors.warning },
  danger: { solid: colors.danger, tint: colors.dangerTint, text: colors.danger },
} satisfies Record<string, Tone>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, card: 12, button: 14, sheet: 20, round: 999 } as const;

export const sizes = {
  touch: 44,
  button: 54,
  floatingButton: 56,
  tabIcon: 26,
  header: 56,
} as const;

/** A second tap this soon and this near belongs to the first. */
export const DOUBLE_TAP = { ms: 500, radius: 24 } as const;

export const widths = {
  desk: 900,
  twoColumns: 1240,
  list: 420,
  form: 640,
  page: 1100,
  sheet: 520,
  roomy: 1600,
  rail: 84,
  pane: 500,
  widePane: 800,
  search: 360,
  menu: 240,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  pane: '-8px 0 24px rgba(0, 0, 0, 0.12)',
  floating: '0 3px 10px rgba(0, 0, 0, 0.22)',
} as const;

/** Otherwise a right-to-left name jumps to the far side, away from its icon. */
const LEFT = { textAlign: 'left' } as const;

export const fonts = {
  badge: { fontSize: scaled(12), fontWeight: '600' },
  /** For a number or a label in a box that cannot grow. */
  fixed: { fontSize: 12, fontWeight: '600' },
  caption: { ...LEFT, fontSize: scaled(12), lineHeight: scaled(16), color: colors.mutedOnFill },
  detail: { ...LEFT, fontSize: scaled(13), lineHeight: scaled(18), color: colors.muted },
  label: { ...LEFT, fontSize: scaled(13), fontWeight: '600', color: colors.text },
  cell: { ...LEFT, fontSize: scaled(14), lineHeight: scaled(19), color: colors.text },
  body: { ...LEFT, fontSize: scaled(15), lineHeight: scaled(21), color: colors.text },
  strong: {
    ...LEFT,
    fontSize: scaled(15),
    lineHeight: scaled(21),
    fontWeight: '600',
    color: colors.ink,
  },
  input: { fontSize: scaled(16), color: colors.ink },
  button: { fontSize: scaled(16), fontWeight: '700' },
  title: { ...LEFT, fontSize: scaled(17), fontWeight: '700', color: colors.ink },
  /** Who and where: the largest text on a task's card. */
  name: { ...LEFT, fontSize: scaled(19), fontWeight: '700', color: colors.ink },
  place: {
    ...LEFT,
    fontSize: scaled(16),
    lineHeight: scaled(22),
    fontWeight: '500',
    color: colors.ink,
  },
  empty: { fontSize: scaled(18), fontWeight: '700', color: colors.ink },
  heading: { ...LEFT, fontSize: scaled(22), fontWeight: '800', color: colors.ink },
  display: { fontSize: scaled(32), fontWeight: '800', color: colors.onDark },
  brand: {
    fontSize: scaled(14),
    fontWeight: '700',
    color: colors.darkBrand,
    letterSpacing: 1,
  },
  section: {
    fontSize: scaled(13),
    fontWeight: '600',
    color: colors.muted,
  },
  /** For English only: spacing breaks the joined letters of Hindi, and iOS drops Turkish's dots. */
  capitals: { textTransform: 'uppercase', letterSpacing: 0.5 },
} satisfies Record<string, TextStyle>;
