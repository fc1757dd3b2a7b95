import type { ColorName } from './colors';

export type Tone = 'neutral' | 'info' | 'warning' | 'danger';

/** Foreground and background pairs for tags and banners. */
export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'field' },
  info: { foreground: 'onAccentContainer', background: 'accentContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};
