export interface ShareTheme {
  /** Represents the theme in the options sheet. */
  swatch: string;
  gradient: readonly [string, string];
  text: string;
  /** A translucent fill for rows and empty calendar cells. */
  panel: string;
  /** The fill of bars and of days with records. */
  accent: string;
  onAccent: string;
}

const LIGHT_PANEL = '#FFFFFF99';

export const SHARE_THEMES = {
  rose: {
    swatch: '#D4144A',
    gradient: ['#DF2862', '#A30D45'],
    text: '#FFFFFF',
    panel: '#FFFFFF26',
    accent: '#FFFFFF',
    onAccent: '#A30D45',
  },
  night: {
    swatch: '#2E2552',
    gradient: ['#2E2552', '#13101F'],
    text: '#FFFFFF',
    panel: '#FFFFFF1C',
    accent: '#FFD66B',
    onAccent: '#1D1736',
  },
  sky: {
    swatch: '#A6D7FB',
    gradient: ['#E3F3FF', '#A6D7FB'],
    text: '#0C2A45',
    panel: LIGHT_PANEL,
    accent: '#1668B8',
    onAccent: '#FFFFFF',
  },
  mint: {
    swatch: '#9DE6CB',
    gradient: ['#E4FBF1', '#9DE6CB'],
    text: '#08382B',
    panel: LIGHT_PANEL,
    accent: '#0B7A5A',
    onAccent: '#FFFFFF',
  },
  lemon: {
    swatch: '#FFDF70',
    gradient: ['#FFF9DB', '#FFDF70'],
    text: '#3D2C00',
    panel: LIGHT_PANEL,
    accent: '#B4530A',
    onAccent: '#FFFFFF',
  },
  lavender: {
    swatch: '#CAB3F8',
    gradient: ['#F3ECFF', '#CAB3F8'],
    text: '#2B1760',
    panel: LIGHT_PANEL,
    accent: '#6538C9',
    onAccent: '#FFFFFF',
  },
} as const satisfies Record<string, ShareTheme>;
