import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDetail } from '@/components/events/event-detail';
import { RecordScreen } from '@/components/school/record-screen';
import { eventsCollection } from '@/domain/events/event';
import { useInvitationStatus } from '@/hooks/events/use-events';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { useIdParam, useParamDocument } from '@/hooks/school-life/use-id-param';
import { combineLoadables, mapLoadable } from '@/utils/loadable';

export default function EventScreen(): ReactNode {
  const { t } = useTranslation();
  const record = mapLoadable(
    combineLoadables(useParamDocument(eventsCollection), useInvitationStatus()),
    ([event, getInvitationStatus]) => event && { event, status: getInvitationStatus(event) },
  );
  useMarkSubjectRead('event', useIdParam() ?? '');

  return (
    <RecordScreen title={t('events.detailTitle')} loadable={record}>
      {({ event, status }) => <EventDetail event={event} status={status} />}
    </RecordScreen>
  );
}
