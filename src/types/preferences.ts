export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const COLOR_THEMES = ['classic', 'ocean', 'sunset', 'mono'] as const;

export type ThemeMode = (typeof THEME_MODES)[number];
export type ColorTheme = (typeof COLOR_THEMES)[number];

export interface Preferences {
  themeMode: ThemeMode;
  colorTheme: ColorTheme;
  /** Null, or an id that the station no longer has, means the default stream. */
  streamSourceId: string | null;
  /** ISO datetime. The epoch until the listener changes something. */
  updatedAt: string;
}
