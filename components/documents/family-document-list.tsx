import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { summarizeDocument, summarizeResponse } from '@/domain/documents/document-summary';
import type { Group } from '@/domain/school/group';
import type { FamilyDocuments } from '@/hooks/documents/use-family-documents';
import { DocumentRow } from './document-row';

export const DOCUMENT_TABS = ['pending', 'attended'] as const;
export type DocumentTab = (typeof DOCUMENT_TABS)[number];

interface FamilyDocumentListProps extends FamilyDocuments {
  tab: DocumentTab;
  groups: readonly Group[];
  /** Null lists the documents of every group. */
  groupId: string | null;
}

export function FamilyDocumentList({
  pendingDocuments,
  responses,
  tab,
  groups,
  groupId,
}: FamilyDocumentListProps): ReactNode {
  const { t } = useTranslation();
  const summaries = tab === 'pending' ? pendingDocuments.map(summarizeDocument) : responses.map(summarizeResponse);
  return (
    <List
      items={summaries.filter(({ groupIds }) => groupId === null || groupIds.includes(groupId))}
      getKey={({ docId }) => docId}
      renderItem={(summary) => (
        <DocumentRow summary={summary} groups={groups} onPress={() => router.navigate(`/documents/${summary.docId}`)} />
      )}
      emptyState={
        <EmptyState
          icon={tab === 'pending' ? 'checkmark-done' : 'folder-open-outline'}
          title={t(`documents.empty.${tab}.title`)}
          message={t(`documents.empty.${tab}.message`)}
        />
      }
    />
  );
}
