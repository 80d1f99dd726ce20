import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { type AccessEvent, accessEventSchema, accessEventsCollection } from '@/domain/gate/access-event';
import { createAccessQuery } from '@/domain/logs/log-filter';
import { type People, useAccessEventText } from '@/hooks/logs/use-access-event-text';
import type { CsvColumn } from '@/hooks/logs/use-log-export';
import { AccessEventRow } from './access-event-row';
import { type LogFilterProps, LogView } from './log-view';

export function AccessLog({ people, ...filterProps }: LogFilterProps & { people: People }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccount().school;
  const getEventText = useAccessEventText(people);
  const spec = useMemo(() => createAccessQuery(filterProps.filter, timeZone), [filterProps.filter, timeZone]);
  const [yes, no] = [t('logs.yes'), t('logs.no')];

  function getCsvColumns(event: AccessEvent): CsvColumn[] {
    const { sentence, studentName, personName, staffName } = getEventText(event);
    return [
      ['type', t(`logs.types.${event.type}`)],
      ['description', sentence],
      ['student', studentName],
      ['person', personName],
      ['method', t(`logs.methods.${event.method}`)],
      ['staff', staffName],
      ['foreign', event.foreign ? yes : no],
      ['offline', event.isAcceptedOffline ? yes : no],
      ['conflict', event.hasConflict ? yes : no],
    ];
  }

  return (
    <LogView
      {...filterProps}
      fileNamePrefix="access-log"
      collection={accessEventsCollection}
      spec={spec}
      typeOptions={accessEventSchema.shape.type.options.map((value) => ({ value, label: t(`logs.types.${value}`) }))}
      getCsvColumns={getCsvColumns}
      renderRow={(event) => <AccessEventRow event={event} people={people} />}
    />
  );
}
