import type { TextStyle } from 'react-native';

const SHARED_COLORS = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  gold: '#FACC15',
  navy: '#0F172A',
  heroStart: '#16213C',
  inputBorder: '#64748B',
  badge: '#DC2626',
  verdictFamily: '#15803D',
  verdictForeign: '#F59E0B',
  verdictRefused: '#B91C1C',
  backdrop: 'rgba(2, 6, 23, 0.62)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F1F5F9',
  card: '#FFFFFF',
  row: '#FFFFFF',
  tabBar: '#FFFFFF',
  border: '#E2E8F0',
  buttonBorder: '#CBD5E1',
  text: '#0F172A',
  secondary: '#334155',
  muted: '#475569',
  accent: '#854D0E',
  accentSurface: 'rgba(250, 204, 21, 0.22)',
  link: '#1D4ED8',
  success: '#166534',
  warning: '#9A3412',
  danger: '#B91C1C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#1E293B',
  card: '#273243',
  row: '#151E31',
  tabBar: '#0F172A',
  border: '#354052',
  buttonBorder: '#4B5A70',
  text: '#F8FAFC',
  secondary: '#CBD5E1',
  muted: '#A3B1C6',
  accent: '#FACC15',
  accentSurface: 'rgba(250, 204, 21, 0.13)',
  link: '#7DB5FB',
  success: '#4ADE80',
  warning: '#FDBA74',
  danger: '#FCA5A5',
};

/** The colours that carry a meaning in chips and notices. */
export type Tone = Extract<ColorName, 'success' | 'warning' | 'danger' | 'accent' | 'link' | 'muted'>;

export const TYPOGRAPHY = {
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: 0 },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0 },
  section: { fontSize: 12, lineHeight: 16, fontWeight: '800', letterSpacing: 1.3, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export const RADIUS = { hero: 32, sheet: 28, card: 24, row: 16, button: 14, input: 12, chip: 10 };
export const SPACING = { gutter: 16, gap: 12, tight: 8 };
export const SIZE = { control: 52, touchTarget: 48, maxContentWidth: 720 };

/** The colours that an admin can give an island or an exit schedule. Each has 4.5:1 contrast with white. */
export const PALETTE = {
  blue: '#2563EB',
  green: '#15803D',
  purple: '#7E22CE',
  teal: '#0E7490',
  pink: '#DB2777',
  orange: '#C2410C',
  indigo: '#4F46E5',
  brown: '#854D0E',
};
