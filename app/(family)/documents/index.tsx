import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TABS, type DocumentTab, FamilyDocumentList } from '@/components/documents/family-document-list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFamilyDocuments, useFamilyGroups } from '@/hooks/documents/use-family-documents';

const ALL_GROUPS = '';

export default function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const documents = useFamilyDocuments();
  const groups = useFamilyGroups();
  const [tab, setTab] = useState<DocumentTab>('pending');
  const [groupId, setGroupId] = useState(ALL_GROUPS);

  return (
    <Screen title={t('documents.title')} isScrollable={false}>
      <SegmentedControl
        label={t('documents.status')}
        options={DOCUMENT_TABS.map((value) => ({ value, label: t(`documents.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {groups.length > 1 && (
        <SegmentedControl
          variant="pills"
          label={t('documents.group')}
          options={[
            { value: ALL_GROUPS, label: t('documents.allGroups') },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={groupId}
          onChange={setGroupId}
        />
      )}
      <LoadableView loadable={documents}>
        {(data) => (
          <FamilyDocumentList {...data} tab={tab} groups={groups} groupId={groupId === ALL_GROUPS ? null : groupId} />
        )}
      </LoadableView>
    </Screen>
  );
}
