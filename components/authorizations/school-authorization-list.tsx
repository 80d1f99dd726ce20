import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import type { Authorization } from '@/domain/authorizations/authorization';
import { formatCode } from '@/domain/codes/code';
import { findById } from '@/domain/directory/directory';
import type { AuthorizationDetails } from '@/hooks/authorizations/use-authorization-details';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSearch } from '@/hooks/ui/use-search';
import { AuthorizationCard } from './authorization-card';
import { AuthorizationRow } from './authorization-row';
import { AuthorizationStatusLine } from './authorization-status-line';
import { RevokeButton } from './revoke-button';

const SECTIONS = ['standing', 'family'] as const;
type Section = (typeof SECTIONS)[number];

function getSection({ authorization }: AuthorizationDetails): Section {
  return authorization.kind === 'standing' ? 'standing' : 'family';
}

function getSearchText({ authorization: { personName, code }, students }: AuthorizationDetails): string {
  return [personName, code, code && formatCode(code), ...students.map(({ name }) => name)].join(' ');
}

/** Adds the names and the holder's photo from the gate directory to active `authorizations`. */
function useDirectoryDetails(authorizations: readonly Authorization[]): AuthorizationDetails[] {
  const users = useGateCollection('users');
  const students = useGateCollection('students');
  return authorizations.map((authorization) => ({
    authorization: {
      ...authorization,
      personPhotoUrl: findById(users, authorization.holderUserId)?.photoUrl ?? authorization.personPhotoUrl,
    },
    students: authorization.studentIds.flatMap((id) => students.get(id) ?? []),
    creatorName: findById(users, authorization.createdBy)?.name ?? null,
    status: 'active',
    isInForce: true,
  }));
}

export function SchoolAuthorizationList({ authorizations }: { authorizations: readonly Authorization[] }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('standing');
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const items = useDirectoryDetails(authorizations);
  const matches = useSearch(items, getSearchText, query);
  const listMatches = (listedSection: Section): AuthorizationDetails[] =>
    matches.filter((item) => getSection(item) === listedSection);
  const selectedItem = items.find(({ authorization }) => authorization.id === selectedId);
  const emptyState = (
    <EmptyState
      icon="key-outline"
      title={t(`authorizations.admin.empty.${section}.title`)}
      message={t(`authorizations.admin.empty.${section}.message`)}
    />
  );

  return (
    <>
      <SearchField label={t('authorizations.admin.search')} value={query} onChange={setQuery} />
      <SegmentedControl
        label={t('home.menu.authorizations')}
        options={SECTIONS.map((value) => ({
          value,
          label: `${t(`authorizations.admin.sections.${value}`)} ${listMatches(value).length}`,
        }))}
        value={section}
        onChange={setSection}
      />
      <List
        items={listMatches(section)}
        getKey={({ authorization }) => authorization.id}
        renderItem={({ authorization, students }) => (
          <AuthorizationRow
            hasFullNames
            authorization={authorization}
            students={students}
            onPress={() => setSelectedId(authorization.id)}
          />
        )}
        emptyState={query ? <NoMatches /> : emptyState}
      />
      {selectedItem && (
        <Sheet
          title={t(`gate.authorizationKinds.${selectedItem.authorization.kind}`)}
          onClose={() => setSelectedId(null)}
          footer={<RevokeButton authorization={selectedItem.authorization} />}
        >
          <AuthorizationStatusLine {...selectedItem} />
          <AuthorizationCard authorization={selectedItem.authorization} students={selectedItem.students} />
        </Sheet>
      )}
    </>
  );
}
