import { useTranslation } from 'react-i18next';
import {
  type ExitValidation,
  getValidationProgress,
  type ValidationProgress,
} from '@/domain/exit-validations/exit-validation';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useNow } from '@/hooks/time/use-now';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

interface ProgressDescription {
  progress: ValidationProgress;
  /** "Asked 2 min ago" or "Answered at 14:35". Empty before a request. */
  timingText: string;
}

export function useValidationProgress(validation: ExitValidation | null): ProgressDescription {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow(REFRESH_INTERVAL_MS);

  function getTimingText({ requestedAt, answeredAt, adminReason }: ExitValidation): string {
    if (answeredAt !== null) {
      const key = adminReason === null ? 'answeredAt' : 'answeredByPhoneAt';
      return t(`exitValidations.${key}`, { time: formatTime(answeredAt) });
    }
    const minuteCount = Math.floor((now - requestedAt) / MINUTE_MS);
    return minuteCount < 1 ? t('exitValidations.askedNow') : t('exitValidations.askedAgo', { count: minuteCount });
  }

  return { progress: getValidationProgress(validation, now), timingText: validation ? getTimingText(validation) : '' };
}
