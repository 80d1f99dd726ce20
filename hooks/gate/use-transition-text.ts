import { useTranslation } from 'react-i18next';
import type { Transition } from '@/domain/gate/student-status';
import { useFormatters } from '@/hooks/time/use-formatters';

/** Returns a function that describes a transition: "In 07:48" or "Left 14:06 with Daniel Ruiz". */
export function useTransitionText(): (transition: Transition) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (transition) => {
    const time = formatTime(transition.at);
    if (transition.type === 'entry') return t('gate.enteredAt', { time });
    return t(`gate.leftAt.${transition.receiverRef.type}`, { time, name: transition.receiverRef.name });
  };
}
