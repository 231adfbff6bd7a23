import type { ColorName } from '../../themes/theme';

/** A text color with the fill that it is readable on. */
export const TONES = {
  neutral: { color: 'foregroundMuted', fill: 'surfaceMuted' },
  primary: { color: 'primary', fill: 'primaryMuted' },
  warning: { color: 'warning', fill: 'warningMuted' },
  danger: { color: 'danger', fill: 'dangerMuted' },
  womenOnly: { color: 'womenOnly', fill: 'womenOnlyMuted' },
} satisfies Record<string, { color: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
