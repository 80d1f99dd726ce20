import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/events/event-form';
import { RecordScreen } from '@/components/school/record-screen';
import { eventsCollection } from '@/domain/events/event';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditEventScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('events.edit')} loadable={useParamDocument(eventsCollection)}>
      {(event) => <EventForm event={event} />}
    </RecordScreen>
  );
}
