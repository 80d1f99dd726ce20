import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { Refusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import type { RestrictionValues } from '@/hooks/restrictions/use-restriction-form';
import { formatList } from '@/utils/format';

interface ConfirmRestrictionSheetProps {
  values: RestrictionValues;
  isPending: boolean;
  refusal: Refusal | null;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmRestrictionSheet({ values, ...props }: ConfirmRestrictionSheetProps): ReactNode {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const students = useGateCollection('students');
  const name = values.kind === 'account' ? findById(users, values.userId)?.name : values.name;
  const successor = values.kind === 'account' ? findById(users, values.successorId) : null;
  const studentNames = values.studentIds.flatMap((studentId) => students.get(studentId)?.name ?? []);

  return (
    <ConfirmSheet
      {...props}
      title={t('restrictions.confirm.title', { name })}
      message={t('restrictions.confirm.message', { name, students: formatList(studentNames, t) })}
      confirmLabel={t('restrictions.confirm.submit')}
    >
      {values.kind === 'account' ? (
        <>
          <Notice tone="warning" icon="lock-closed" message={t('restrictions.confirm.suspension')} />
          <Notice tone="warning" icon="key" message={t('restrictions.confirm.revocation')} />
        </>
      ) : (
        <Notice tone="warning" icon="eye" message={t('restrictions.confirm.acknowledgement')} />
      )}
      {successor && (
        <Notice tone="warning" icon="people" message={t('restrictions.confirm.transfer', { name: successor.name })} />
      )}
    </ConfirmSheet>
  );
}
