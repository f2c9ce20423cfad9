import { Platform } from 'react-native';

const light = {
  brand: '#3B82F6',
  /** Brand behind white text: headers and Home's band. */
  band: '#2563EB',
  /** Filled buttons and chosen chips. */
  action: '#2563EB',
  onBrand: '#FFFFFF',
  onBrandMuted: '#EFF6FF',
  link: '#2563EB',
  page: '#F9FAFB',
  card: '#FFFFFF',
  /** Tracks, pressed rows and other quiet fills. */
  well: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  text: '#111827',
  textSecondary: '#6B7280',
  /** Secondary text that stands on a well or a tint. */
  textOnTint: '#4B5563',
  gain: '#15803D',
  loss: '#DC2626',
  success: '#15803D',
  warning: '#92400E',
  danger: '#B91C1C',
  dangerFill: '#DC2626',
  brandTint: '#F3F8FF',
  successTint: '#F0FDF4',
  warningTint: '#FFFBEB',
  dangerTint: '#FEF2F2',
  toast: '#1F2937',
  toastAction: '#93C5FD',
  scrim: 'rgba(15, 23, 42, 0.55)',
  series: ['#3B82F6', '#10B981', '#F59E0B', '#8B5CF6', '#06B6D4', '#EC4899', '#84CC16', '#94A3B8'] as Series,
};

type Series = readonly [string, string, string, string, string, string, string, string];
export type Palette = typeof light;
export type ColorName = Exclude<keyof Palette, 'series'>;

const dark: Palette = {
  brand: '#60A5FA',
  band: '#1E3A8A',
  action: '#2563EB',
  onBrand: '#FFFFFF',
  onBrandMuted: '#DBEAFE',
  link: '#60A5FA',
  page: '#0F172A',
  card: '#1E293B',
  well: '#28354A',
  border: '#334155',
  controlBorder: '#475569',
  text: '#FFFFFF',
  textSecondary: '#CBD5E1',
  textOnTint: '#CBD5E1',
  gain: '#4ADE80',
  loss: '#F87171',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  dangerFill: '#DC2626',
  brandTint: '#1C3054',
  successTint: '#14352B',
  warningTint: '#38301C',
  dangerTint: '#3A2029',
  toast: '#334155',
  toastAction: '#93C5FD',
  scrim: 'rgba(0, 0, 0, 0.65)',
  series: ['#60A5FA', '#34D399', '#FBBF24', '#A78BFA', '#22D3EE', '#F472B6', '#A3E635', '#94A3B8'],
};

/** Korean markets show a rise in red and a fall in blue. */
const withRedGains = (palette: Palette): Palette => ({ ...palette, gain: palette.loss, loss: palette.link });

export const PALETTES = {
  light: { green: light, red: withRedGains(light) },
  dark: { green: dark, red: withRedGains(dark) },
};

export function seriesColor({ series }: Palette, index: number): string {
  return series[index % series.length]!;
}

/** A faint wash of a six-digit hex colour. */
export function tintOf(color: string): string {
  return `${color}22`;
}

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;
export const shadow = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.22)',
} as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 720;
export const MAX_TEXT_SCALE = 2;

/** Inter has no Hangul, which phones fall back from by themselves and browsers need to be told about. */
export const FONT_FAMILY = Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' });

export const typography = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  /** Only for amounts in a calendar's cells. */
  cell: { fontSize: 10, lineHeight: 14, fontWeight: '500', letterSpacing: -0.3 },
} as const;

export type TextVariant = keyof typeof typography;
