export type ColorScheme = 'light' | 'dark';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'leave' | 'recovery' | 'neutral';

/** `foreground` has a contrast of at least 4.5:1 on `background` and on a card. */
export interface ToneColors {
  foreground: string;
  background: string;
}

export interface Palette {
  background: string;
  card: string;
  input: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** Ring ticks, radio outlines and the track of a switch that is off. */
  outline: string;
  /** Rings, selection outlines and switches. */
  brand: string;
  /** The fill of the main button. */
  primary: string;
  onPrimary: string;
  /** The tab bar, the toast and the total card, which are dark in both schemes. */
  inverseSurface: string;
  inverseText: string;
  inverseSecondaryText: string;
  inverseAccent: string;
  inverseHighlight: string;
  scrim: string;
  gradient: { color: string; topOpacity: number; bottomOpacity: number };
  /** The background as it appears under the bottom gradient. */
  footerBackdrop: string;
  tones: Record<Tone, ToneColors>;
}

const SHARED_COLORS = {
  brand: '#EA7600',
  inverseText: '#FFFFFF',
  inverseSecondaryText: '#CFC7C0',
  inverseAccent: '#FFAD5C',
  inverseHighlight: 'rgba(255, 255, 255, 0.18)',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    ...SHARED_COLORS,
    background: '#F4F2F0',
    card: '#FFFFFF',
    input: '#F3F0EB',
    text: '#1C1917',
    secondaryText: '#665E57',
    divider: '#E9E5E1',
    outline: '#968E86',
    primary: '#C25400',
    onPrimary: '#FFFFFF',
    inverseSurface: '#463D37',
    scrim: 'rgba(28, 25, 23, 0.42)',
    gradient: { color: '#F3B07A', topOpacity: 0.42, bottomOpacity: 0.2 },
    footerBackdrop: '#F4EDE7',
    tones: {
      primary: { foreground: '#A84600', background: '#FDEEDF' },
      success: { foreground: '#046C4E', background: '#DCF5E8' },
      warning: { foreground: '#8A5300', background: '#FFF0C7' },
      danger: { foreground: '#B4123A', background: '#FFE9EC' },
      leave: { foreground: '#1F5FA8', background: '#E1EEFC' },
      recovery: { foreground: '#6B3FB5', background: '#EFE7FC' },
      neutral: { foreground: '#665E57', background: '#F3F0EB' },
    },
  },
  dark: {
    ...SHARED_COLORS,
    background: '#141210',
    card: '#201D1B',
    input: '#2B2724',
    text: '#FAFAF9',
    secondaryText: '#ADA6A0',
    divider: '#38332F',
    outline: '#756E67',
    primary: '#F58A1F',
    onPrimary: '#1C1917',
    inverseSurface: '#332D29',
    scrim: 'rgba(0, 0, 0, 0.62)',
    gradient: { color: '#C86800', topOpacity: 0.3, bottomOpacity: 0.2 },
    footerBackdrop: '#1D160F',
    tones: {
      primary: { foreground: '#FFAD5C', background: '#3D2814' },
      success: { foreground: '#5EDCA8', background: '#15332A' },
      warning: { foreground: '#FBC94D', background: '#3A2E12' },
      danger: { foreground: '#FDA4AF', background: '#3F1C24' },
      leave: { foreground: '#8DBFF7', background: '#182B42' },
      recovery: { foreground: '#C4A8F7', background: '#2C2145' },
      neutral: { foreground: '#ADA6A0', background: '#2B2724' },
    },
  },
};
