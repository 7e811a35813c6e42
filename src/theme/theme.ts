import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

export const colors = {
  text: '#14141F',
  mutedText: '#4B4B57',
  placeholderText: '#6B6B78',
  onSolid: '#FFFFFF',
  card: '#FFFFFF',
  translucentCard: 'rgba(255,255,255,0.72)',
  drawingArea: '#F6F9FD',
  input: '#F1F2F5',
  track: 'rgba(20,20,31,0.07)',
  divider: '#ECEDF1',
  border: '#DCDEE5',
  scrim: 'rgba(20,20,31,0.42)',
  primary: '#0369A1',
  primaryTint: '#E0F2FE',
  success: '#166534',
  successTint: '#DCF5E4',
  warning: '#92400E',
  warningTint: '#FFEFD6',
  danger: '#B91C1C',
  dangerTint: '#FFE9E7',
  violet: '#6D28D9',
  violetTint: '#EFE7FE',
  rose: '#BE185D',
  roseTint: '#FCE4EE',
  progress: '#34C759',
  gridDot: '#C9D3E0',
  pieceFill: 'rgba(2,132,199,0.09)',
  selectionHalo: 'rgba(3,105,161,0.2)',
  annotation: '#6B7280',
} as const;

export type ColorName = keyof typeof colors;

/** A foreground color with the tint that it is readable on. */
export const tones = {
  neutral: { foreground: 'mutedText', background: 'input' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  rose: { foreground: 'rose', background: 'roseTint' },
  solid: { foreground: 'onSolid', background: 'primary' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const backdrop = {
  colors: ['#BFD9F5', '#DAE5F3', '#EAECF8', '#EBD8D6'],
  locations: [0, 0.16, 0.55, 1],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { small: 8, input: 12, tile: 16, card: 20, round: 999 } as const;

export const dimensions = {
  minTarget: 44,
  control: 48,
  maxContentWidth: 720,
  maxSheetWidth: 560,
} as const;

export const durationsMs = { fast: 160, overlay: 240 } as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  figure: {
    fontFamily: fontFamilies.medium,
    fontSize: 14,
    lineHeight: 19,
    fontVariant: ['tabular-nums'],
  },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 17, letterSpacing: -0.1 },
  footnote: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.3;

export const shadows = {
  card: '0px 6px 18px rgba(20,20,31,0.06)',
  control: '0px 2px 8px rgba(20,20,31,0.12)',
  floating: '0px 6px 20px rgba(20,20,31,0.18)',
} as const;
