import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadDocumentRow } from '@/components/documents/read-document-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { DocumentReport } from '@/hooks/documents/use-document-report';
import { usePdfReader } from '@/hooks/documents/use-pdf-reader';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSortedByName } from '@/hooks/school/use-school-records';
import { useFormatters } from '@/hooks/time/use-formatters';

export function ProgressCard({ report }: { report: DocumentReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const groups = useSortedByName(useGateCollection('groups'));
  const reader = usePdfReader();
  const { document, responses, waitingFamilies, unlinkedStudentCount } = report;
  const familyCount = responses.length + waitingFamilies.length;
  const progressText = t('documents.admin.progress', { answered: responses.length, total: familyCount });

  return (
    <Card>
      <Text variant="header">{progressText}</Text>
      <ProgressBar label={progressText} fraction={responses.length / Math.max(familyCount, 1)} />
      {document.remindedAt !== null && (
        <Text variant="caption" color="muted">
          {t('documents.admin.lastReminder', { date: formatDateTime(document.remindedAt) })}
        </Text>
      )}
      <ReadDocumentRow document={document} groups={groups} reader={reader} />
      {!document.isOpen && <Notice tone="muted" icon="archive-outline" message={t('reasons.documentClosed')} />}
      {unlinkedStudentCount > 0 && (
        <Notice tone="warning" message={t('documents.admin.unlinked', { count: unlinkedStudentCount })} />
      )}
    </Card>
  );
}
