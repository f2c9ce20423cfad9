import type { ColorName } from '../../constants/theme';
import type { IconName } from './Icon';

export const TONES = {
  neutral: { text: 'textOnTint', fill: 'well', icon: 'information-circle-outline' },
  info: { text: 'link', fill: 'brandTint', icon: 'information-circle' },
  success: { text: 'success', fill: 'successTint', icon: 'checkmark-circle' },
  warning: { text: 'warning', fill: 'warningTint', icon: 'warning' },
  danger: { text: 'danger', fill: 'dangerTint', icon: 'alert-circle' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
