import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/events/event-form';
import { RecordLoader } from '@/components/school-life/record-loader';
import { eventsCollection } from '@/domain/events/event';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditEventScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('events.edit')} record={useParamDocument(eventsCollection)}>
      {(event) => <EventForm event={event} />}
    </RecordLoader>
  );
}
