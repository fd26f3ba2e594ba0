import type { CSSProperties } from 'react';
import type { TextStyle } from 'react-native';

export const colors = {
  sky: '#43a1e9',
  azure: '#4393e9',
  cell: '#87b1f1',
  pale: '#bde0fe',
  mist: '#eff7ff',
  /** The only blue that carries small white text, or is text itself. */
  deep: '#1558a8',
  red: '#db2339',
  redText: '#b81a2d',
  redFill: '#fdecee',
  green: '#14683a',
  greenFill: '#e2f5e9',
  highlight: '#fff1b8',
  ink: '#171717',
  muted: '#565d66',
  divider: '#d9d9d9',
  white: '#ffffff',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  smoke: 'rgba(23, 23, 23, 0.78)',
  charcoal: '#2b2b2e',
  silver: '#c4c7cc',
} as const;

/** In the order of a graph's curves. Each can be text on white. */
export const curveColors = [colors.deep, '#c81e33', colors.green, '#7b3fb3'] as const;

export const gradient = [colors.sky, colors.azure] as const;

export const radii = { box: 5, card: 10, step: 15, sheet: 20, pill: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = { target: 44, header: 52, shutter: 80, thumbnail: 86, column: 480 } as const;

/** Line heights are left to the platform, so that they grow with the system's text size. */
export const type = {
  display: { fontSize: 30, fontWeight: '800', color: colors.ink },
  title: { fontSize: 24, fontWeight: '800', color: colors.ink },
  heading: { fontSize: 18, fontWeight: '700', color: colors.ink },
  body: { fontSize: 16, color: colors.ink },
  label: { fontSize: 16, fontWeight: '700', color: colors.ink },
  caption: { fontSize: 14, color: colors.muted },
  overline: {
    fontSize: 13,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.ink,
  },
} as const satisfies Record<string, TextStyle>;

export const card = {
  backgroundColor: colors.white,
  borderColor: colors.divider,
  borderWidth: 1,
  borderRadius: radii.card,
} as const;

/** Styles that React Native's types lack, and that a phone ignores. */
export function webOnly(style: CSSProperties): object {
  return style;
}

export const pressedLook = { opacity: 0.6 } as const;
export const disabledLook = { opacity: 0.4 } as const;
