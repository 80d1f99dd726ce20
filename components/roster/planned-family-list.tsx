import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import type { PlannedFamily } from '@/domain/roster/planned-family';
import { useSearch } from '@/hooks/ui/use-search';
import { formatList, joinDetails } from '@/utils/format';

function getFamilyText({ students, relatives }: PlannedFamily): string {
  return [...students, ...relatives].map(({ name }) => name).join(' ');
}

function PlannedFamilyRow({ family: { students, relatives } }: { family: PlannedFamily }): ReactNode {
  const { t } = useTranslation();
  const studentNames = students.map(({ name }) => name);
  const relativeNames = relatives.map(({ name }, index) => (index === 0 ? t('roster.preview.master', { name }) : name));
  return (
    <Row icon="people-outline" title={formatList(studentNames, t)} subtitle={joinDetails(...relativeNames)}>
      {relatives.length === 0 && (
        <Text variant="caption" color="warning">
          {t('roster.preview.noRelatives')}
        </Text>
      )}
    </Row>
  );
}

export function PlannedFamilyList({ families }: { families: readonly PlannedFamily[] }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearch(families, getFamilyText, query);
  return (
    <>
      <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      <List
        items={matches}
        getKey={({ students }) => students.map(({ externalId }) => externalId).join()}
        renderItem={(family) => <PlannedFamilyRow family={family} />}
        emptyState={<NoMatches />}
      />
    </>
  );
}
