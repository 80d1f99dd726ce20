import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyAnswerList } from '@/components/documents/admin/family-answer-list';
import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { RecordScreen } from '@/components/school/record-screen';
import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { type DocumentReport, useDocumentReport } from '@/hooks/documents/use-document-report';

function ReportScreen({ report }: { report: DocumentReport }): ReactNode {
  const { t } = useTranslation();
  const { document, responses, waitingFamilies } = report;

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('documents.admin.edit')}
      onPress={() => router.navigate(`/admin/documents/${document.id}/edit`)}
    />
  );
  const remindButton = document.isOpen && waitingFamilies.length > 0 && (
    <ConfirmCommandButton
      variant="primary"
      icon="notifications-outline"
      command="sendDocumentReminder"
      input={{ docId: document.id }}
      text={{
        action: t('documents.admin.remind', { count: waitingFamilies.length }),
        title: t('documents.admin.remindTitle'),
        message: t('documents.admin.remindMessage'),
        done: t('documents.admin.reminded', { count: waitingFamilies.length }),
      }}
    />
  );
  const deleteButton = responses.length === 0 && (
    <ConfirmCommandButton
      command="deleteDocument"
      input={{ docId: document.id }}
      text={{
        action: t('documents.admin.delete'),
        title: t('documents.admin.deleteTitle'),
        message: t('documents.admin.deleteMessage', { title: document.title }),
        done: t('documents.admin.deleted'),
      }}
      onAccepted={navigateBack}
    />
  );
  const footer = (remindButton || deleteButton) && (
    <>
      {remindButton}
      {deleteButton}
    </>
  );

  return (
    <Screen title={document.title} action={editButton} footer={footer} isScrollable={false}>
      <FamilyAnswerList report={report} />
    </Screen>
  );
}

export default function AdminDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loadable = useDocumentReport(id);
  return (
    <RecordScreen title={t('documents.detailTitle')} loadable={loadable}>
      {(report) => <ReportScreen report={report} />}
    </RecordScreen>
  );
}
