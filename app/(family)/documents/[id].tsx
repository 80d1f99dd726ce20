import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerScreen } from '@/components/documents/answer/answer-screen';
import { DocumentUnavailable } from '@/components/documents/document-unavailable';
import { ReadDocumentRow } from '@/components/documents/read-document-row';
import { ResponseDetails } from '@/components/documents/response-details';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { type FamilyDocument, useFamilyDocument } from '@/hooks/documents/use-family-document';
import { useFamilyGroups } from '@/hooks/documents/use-family-documents';
import { usePdfReader } from '@/hooks/documents/use-pdf-reader';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { getLoadedData } from '@/utils/loadable';

function DocumentReview({ document, response }: FamilyDocument): ReactNode {
  const { t } = useTranslation();
  const groups = useFamilyGroups();
  const reader = usePdfReader();
  return (
    <>
      <ReadDocumentRow document={document} groups={groups} reader={reader} />
      {response ? (
        <ResponseDetails response={response} />
      ) : (
        <Notice tone="accent" message={t('documents.masterAnswers')} />
      )}
    </>
  );
}

export default function DocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMaster = useAccount().user.role === 'master';
  const loadable = useFamilyDocument(id);
  const familyDocument = getLoadedData(loadable);
  useMarkSubjectRead('document', id);

  // The key restarts the steps when an admin replaces the PDF.
  if (isMaster && familyDocument && !familyDocument.response)
    return <AnswerScreen key={familyDocument.document.pdfSha256} {...familyDocument} />;

  return (
    <Screen title={familyDocument?.document.title ?? t('documents.detailTitle')}>
      <LoadableView loadable={loadable}>
        {(data) => (data ? <DocumentReview {...data} /> : <DocumentUnavailable />)}
      </LoadableView>
    </Screen>
  );
}
