import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/loadable-view';
import { Row } from '@/components/ui/row';
import type { SchoolEvent } from '@/domain/events/event';
import { type Group, groupsCollection } from '@/domain/school/group';
import { sortByName } from '@/domain/text/search';
import { useQuery } from '@/hooks/data/use-query';
import { formatList, joinDetails } from '@/utils/format';

const MAX_GROUP_COUNT = 500;

export function AudienceRow({ event }: { event: SchoolEvent }): ReactNode {
  const { t } = useTranslation();
  const { isOpenToEveryone, allowedGroupIds, allowedUserIds } = event;
  const groups = useQuery(groupsCollection, allowedGroupIds.length > 0 ? { limit: MAX_GROUP_COUNT } : null);

  function describeAudience(schoolGroups: Group[]): string {
    if (isOpenToEveryone) return t('events.audience.everyone');
    const names = sortByName(schoolGroups.filter(({ id }) => allowedGroupIds.includes(id))).map(({ name }) => name);
    const description = joinDetails(
      names.length > 0 && t('events.audience.groups', { names: formatList(names, t) }),
      allowedUserIds.length > 0 && t('events.audience.people', { count: allowedUserIds.length }),
    );
    return description || t('events.statuses.notInvited');
  }

  return (
    <LoadableView loadable={groups} skeletonRowCount={1}>
      {(schoolGroups) => (
        <Row icon="people-outline" title={t('events.audience.label')} subtitle={describeAudience(schoolGroups)} />
      )}
    </LoadableView>
  );
}
