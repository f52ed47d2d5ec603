/** The design tokens. LOOK.md describes how they are used. */

const sharedColors = {
  accent: '#10b981',
  primary: '#047857',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#ecfdf5',
  onPrimaryAccent: '#6ee7b7',
  onPrimaryTint: '#d1fae5',
  dangerFill: '#dc2626',
  backdrop: '#000000',
  scrim: 'rgba(17, 24, 39, 0.6)',
  transparent: 'transparent',
  protein: '#3b82f6',
  carbs: '#f97316',
  fat: '#eab308',
  b12: '#8b5cf6',
  low: '#f59e0b',
  ok: '#10b981',
  high: '#ef4444',
};

export const lightColors = {
  ...sharedColors,
  headerStart: '#065f46',
  headerEnd: '#04855f',
  link: '#047857',
  tint: '#d1fae5',
  softTint: '#ecfdf5',
  onTint: '#065f46',
  background: '#f9fafb',
  card: '#ffffff',
  raised: '#ffffff',
  toast: '#1f2937',
  track: '#f1f3f5',
  border: '#e5e7eb',
  neutral: '#9ca3af',
  text: '#111827',
  secondaryText: '#6b7280',
  // `secondaryText` has a contrast below 4.5 on `track` and on the tints.
  onTrack: '#4b5563',
  proteinText: '#1d4ed8',
  carbsText: '#c2410c',
  fatText: '#a16207',
  b12Text: '#6d28d9',
  b12Tint: '#ede9fe',
  warningText: '#92400e',
  warningTint: '#fef3c7',
  dangerText: '#b91c1c',
  dangerTint: '#fee2e2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  headerStart: '#053528',
  headerEnd: '#065f46',
  link: '#34d399',
  tint: '#0d3b2e',
  softTint: '#102a22',
  onTint: '#6ee7b7',
  background: '#0d1311',
  card: '#18211e',
  raised: '#3a4944',
  toast: '#33413c',
  track: '#26322e',
  border: '#2c3935',
  neutral: '#6b7280',
  text: '#f3f4f6',
  secondaryText: '#9ca3af',
  onTrack: '#c4cad3',
  proteinText: '#93c5fd',
  carbsText: '#fdba74',
  fatText: '#fde047',
  b12Text: '#c4b5fd',
  b12Tint: '#2e2552',
  warningText: '#fcd34d',
  warningTint: '#3d2e0c',
  dangerText: '#fca5a5',
  dangerTint: '#451a1a',
};

/** Background and foreground pairs for badges, notices and tinted buttons. */
export const tones = {
  success: { background: 'tint', foreground: 'onTint' },
  neutral: { background: 'track', foreground: 'onTrack' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  b12: { background: 'b12Tint', foreground: 'b12Text' },
} as const;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 40, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
} as const;

export const spacing = { xs: 4, sm: 8, gap: 12, page: 16, lg: 24, xl: 32 } as const;
export const radii = { card: 24, button: 16, field: 14, pill: 999 } as const;
export const shadows = {
  card: '0 1px 4px rgba(17, 24, 39, 0.06)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.1)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
/** How far the first card of a tab overlaps the green header. */
export const HEADER_OVERLAP = 48;
