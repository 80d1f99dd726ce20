import { useTranslation } from 'react-i18next';
import { useGateStore } from '@/contexts/stores-context';
import type { Refusal } from '@/domain/commands/result';
import { type GateAction, getActionStudentIds } from '@/domain/gate/operation';
import { getFirstName } from '@/domain/text/names';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { showToast } from '@/stores/toast-store';
import { formatList } from '@/utils/format';

/** Returns a function that shows a refusal with its students' names, because another person may be on screen. */
export function useRefusalToast(): (action: GateAction, refusal: Refusal) => void {
  const { t } = useTranslation();
  const gateStore = useGateStore();
  const getRefusalText = useRefusalText();

  return (action, refusal) => {
    const { students } = gateStore.getState().records;
    const names = getActionStudentIds(action)
      .flatMap((studentId) => students.get(studentId)?.name ?? [])
      .map(getFirstName);
    const reason = getRefusalText(refusal);
    showToast(names.length > 0 ? t('gate.refusedFor', { names: formatList(names, t), reason }) : reason, 'danger');
  };
}
