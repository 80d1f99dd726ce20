import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { ValidationProgress } from '@/domain/exit-validations/exit-validation';

export const PROGRESS_STYLES: Record<ValidationProgress, { icon: IconName; tone: Tone }> = {
  notRequested: { icon: 'hand-left-outline', tone: 'accent' },
  waiting: { icon: 'hourglass-outline', tone: 'warning' },
  unanswered: { icon: 'alarm-outline', tone: 'warning' },
  approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  denied: { icon: 'close-circle-outline', tone: 'danger' },
};
