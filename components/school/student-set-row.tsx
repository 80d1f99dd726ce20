import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { Row, type RowProps } from '@/components/ui/row';

interface StudentSetRowProps extends Pick<RowProps, 'title' | 'icon' | 'leading'> {
  /** A group id or an exit schedule id. */
  id: string;
  studentCount: number;
  onEdit(): void;
}

/** A group or an exit schedule. Pressing it lists its students. */
export function StudentSetRow({ id, studentCount, onEdit, ...row }: StudentSetRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      subtitle={t('school.studentCount', { count: studentCount })}
      onPress={() => router.push(`/admin/students?filter=${id}`)}
      actions={
        <IconButton icon="create-outline" label={t('school.editRecord', { name: row.title })} onPress={onEdit} />
      }
    />
  );
}
