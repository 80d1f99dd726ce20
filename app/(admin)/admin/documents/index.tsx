import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentRow } from '@/components/documents/document-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { documentsCollection } from '@/domain/documents/document';
import { summarizeDocument } from '@/domain/documents/document-summary';
import { usePagedQuery } from '@/hooks/data/use-paged-query';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSortedByName } from '@/hooks/school/use-school-records';

export default function AdminDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const groups = useSortedByName(useGateCollection('groups'));
  const { documents, loadNextPage } = usePagedQuery(documentsCollection, { orderBy: [['publishedAt', 'desc']] });

  return (
    <Screen
      title={t('documents.title')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('documents.admin.create')}
          onPress={() => router.navigate('/admin/documents/new')}
        />
      }
    >
      <LoadableView loadable={documents}>
        {(items) => (
          <List
            items={items.map(summarizeDocument)}
            getKey={({ docId }) => docId}
            renderItem={(summary) => (
              <DocumentRow
                summary={summary}
                groups={groups}
                onPress={() => router.navigate(`/admin/documents/${summary.docId}`)}
              />
            )}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="document-text-outline"
                title={t('documents.admin.empty.title')}
                message={t('documents.admin.empty.message')}
              />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
