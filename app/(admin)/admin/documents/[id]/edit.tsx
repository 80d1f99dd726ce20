import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentForm } from '@/components/documents/admin/document-form';
import { RecordScreen } from '@/components/school/record-screen';
import { useDocumentReport } from '@/hooks/documents/use-document-report';

export default function EditDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useDocumentReport(id);
  return (
    <RecordScreen title={t('documents.admin.edit')} loadable={report}>
      {({ document, responses }) => <DocumentForm document={document} hasResponses={responses.length > 0} />}
    </RecordScreen>
  );
}
