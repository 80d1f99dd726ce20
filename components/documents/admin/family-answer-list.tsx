import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResponseDetails } from '@/components/documents/response-details';
import { CallButton } from '@/components/ui/call-button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import { layout } from '@/constants/layout';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import type { DocResponse } from '@/domain/documents/document';
import type { DocumentReport } from '@/hooks/documents/use-document-report';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useRecordSearch } from '@/hooks/school/use-record-search';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { ProgressCard } from './progress-card';

interface FamilyAnswer {
  familyId: string;
  familyName: string;
  /** The user who answered, or the master who has to. */
  user: User | null;
  response: DocResponse | null;
}

function getSearchText({ familyName, user }: FamilyAnswer): string {
  return `${familyName} ${user?.name ?? ''}`;
}

function FamilyAnswerRow({ answer, onOpen }: { answer: FamilyAnswer; onOpen(): void }): ReactNode {
  const { formatDateTime } = useFormatters();
  const { familyName, user, response } = answer;
  return (
    <Row
      title={familyName}
      subtitle={joinDetails(user?.name, response && formatDateTime(response.confirmedAt))}
      leading={<Photo name={user?.name ?? ''} url={user?.photoUrl ?? null} />}
      actions={!response && user && <CallButton name={user.name} phone={user.phone} />}
      onPress={response ? onOpen : undefined}
    />
  );
}

export function FamilyAnswerList({ report }: { report: DocumentReport }): ReactNode {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const families = useGateCollection('families');
  const [tab, setTab] = useState<'waiting' | 'answered'>('waiting');
  const [openAnswer, setOpenAnswer] = useState<FamilyAnswer | null>(null);
  const { responses, waitingFamilies } = report;

  function describeAnswer(familyId: string, response: DocResponse | null): FamilyAnswer {
    const family = findById(families, familyId);
    const familyName = family ? t('common.familyName', { name: family.name }) : t('documents.admin.formerFamily');
    return { familyId, familyName, user: findById(users, response?.userId ?? family?.masterUserId), response };
  }

  const answers =
    tab === 'waiting'
      ? waitingFamilies.map(({ id }) => describeAnswer(id, null))
      : responses.map((response) => describeAnswer(response.familyId, response));
  const { query, setQuery, matches } = useRecordSearch(answers, getSearchText);

  const header = (
    <View style={layout.stack}>
      {query === '' && <ProgressCard report={report} />}
      <SegmentedControl
        label={t('documents.status')}
        options={[
          { value: 'waiting', label: t('documents.admin.waiting', { count: waitingFamilies.length }) },
          { value: 'answered', label: t('documents.admin.answered', { count: responses.length }) },
        ]}
        value={tab}
        onChange={setTab}
      />
    </View>
  );
  const emptyTabState = (
    <EmptyState
      icon={tab === 'waiting' ? 'checkmark-done' : 'hourglass-outline'}
      title={t(`documents.admin.emptyTabs.${tab}.title`)}
      message={t(`documents.admin.emptyTabs.${tab}.message`)}
    />
  );

  return (
    <>
      <SearchField label={t('documents.admin.searchFamilies')} value={query} onChange={setQuery} />
      <List
        header={header}
        items={matches}
        getKey={({ familyId }) => familyId}
        renderItem={(answer) => <FamilyAnswerRow answer={answer} onOpen={() => setOpenAnswer(answer)} />}
        emptyState={answers.length > 0 ? <NoMatches /> : emptyTabState}
      />
      {openAnswer?.response && (
        <Sheet title={openAnswer.familyName} onClose={() => setOpenAnswer(null)}>
          <ResponseDetails response={openAnswer.response} />
        </Sheet>
      )}
    </>
  );
}
