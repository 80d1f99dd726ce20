import type { ColorName } from '@/constants/theme';
import type { IconName } from './icon';

export type VerdictTone = 'success' | 'warning' | 'danger';

export const VERDICT_STYLES: Record<VerdictTone, { background: ColorName; content: ColorName; icon: IconName }> = {
  success: { background: 'verdictFamily', content: 'onPrimary', icon: 'checkmark-circle' },
  warning: { background: 'verdictForeign', content: 'navy', icon: 'warning' },
  danger: { background: 'verdictRefused', content: 'onPrimary', icon: 'close-circle' },
};
