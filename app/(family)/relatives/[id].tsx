import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RelativeDetails } from '@/components/family/relative-details';
import { UnavailableState } from '@/components/family/unavailable-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useFamilyMembers } from '@/hooks/family/use-family-members';
import { mapLoadable } from '@/utils/loadable';

export default function RelativeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = mapLoadable(useFamilyMembers(), (members) => members.find((candidate) => candidate.id === id));
  return (
    <Screen title={t('family.relative.title')}>
      <LoadableView loadable={member}>
        {(relative) => (relative ? <RelativeDetails relative={relative} /> : <UnavailableState subject="relative" />)}
      </LoadableView>
    </Screen>
  );
}
