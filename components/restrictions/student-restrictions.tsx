import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { useTheme } from '@/contexts/theme-context';
import type { Student } from '@/domain/school/student';
import { useGateRecord } from '@/hooks/gate/use-gate-record';

/** Everyone who must not collect `student`, with or without an account. For staff and admins only. */
export function StudentRestrictions({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const restriction = useGateRecord((records) => records.pickupRestrictions, student.id);
  return restriction?.people.map(({ id, name, photoUrl, note }) => (
    <Row
      key={id}
      stripeColorHex={colors.badge}
      leading={<Photo name={name} url={photoUrl} size={64} />}
      title={t('gate.restriction.title', { name })}
      subtitle={note || t('gate.restriction.defaultNote')}
    />
  ));
}
