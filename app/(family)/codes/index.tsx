import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorizationRow } from '@/components/authorizations/authorization-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccount } from '@/contexts/account-context';
import { canCreateAuthorization } from '@/domain/authorizations/permissions';
import { useActiveFamilyAuthorizations, usePastFamilyAuthorizations } from '@/hooks/authorizations/use-authorizations';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { combineLoadables, getLoadedData } from '@/utils/loadable';

const SECTIONS = ['active', 'past'] as const;

export default function CodesScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, school } = useAccount();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('active');
  const pastQuery = usePastFamilyAuthorizations();
  const sources = combineLoadables(useActiveFamilyAuthorizations(), pastQuery.documents, useFamilyStudents());
  const [active, past, students] = getLoadedData(sources) ?? [[], [], []];
  const emptyKey = active.length + past.length === 0 ? 'all' : section;

  const footer = canCreateAuthorization(user, school.policy) ? (
    <Button icon="add" label={t('authorizations.create')} onPress={() => router.navigate('/codes/new')} />
  ) : (
    <Notice tone="muted" message={t('reasons.relativeAuthorizationDisabled')} />
  );

  return (
    <Screen title={t('authorizations.codes')} isScrollable={false} footer={footer}>
      <SegmentedControl
        label={t('authorizations.codes')}
        options={SECTIONS.map((value) => ({ value, label: t(`authorizations.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <LoadableView loadable={sources}>
        {() => (
          <List
            key={section}
            items={section === 'active' ? active : past}
            getKey={({ id }) => id}
            renderItem={(authorization) => (
              <AuthorizationRow
                authorization={authorization}
                students={students.filter(({ id }) => authorization.studentIds.includes(id))}
                onPress={() => router.navigate(`/codes/${authorization.id}`)}
              />
            )}
            onEndReached={section === 'past' ? pastQuery.loadNextPage : undefined}
            emptyState={
              <EmptyState
                icon="key-outline"
                title={t(`authorizations.empty.${emptyKey}.title`)}
                message={t(`authorizations.empty.${emptyKey}.message`)}
              />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
