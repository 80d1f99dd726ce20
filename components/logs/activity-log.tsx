import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/contexts/account-context';
import { type ActivityLog as ActivityLogRow, activityLogsCollection } from '@/domain/commands/activity-log';
import { createActivityQuery } from '@/domain/logs/log-filter';
import { sortByName } from '@/domain/text/search';
import type { People } from '@/hooks/logs/use-access-event-text';
import { ACTIVITY_ACTIONS, useActivityText } from '@/hooks/logs/use-activity-text';
import type { CsvColumn } from '@/hooks/logs/use-log-export';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { type LogFilterProps, LogView } from './log-view';

export function ActivityLog({ people, ...filterProps }: LogFilterProps & { people: People }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccount().school;
  const { formatDateTime } = useFormatters();
  const getActivityText = useActivityText(people);
  const spec = useMemo(() => createActivityQuery(filterProps.filter, timeZone), [filterProps.filter, timeZone]);
  const typeOptions = sortByName(ACTIVITY_ACTIONS.map((value) => ({ value, name: t(`activityNames.${value}`) }))).map(
    ({ value, name }) => ({ value, label: name }),
  );

  function getCsvColumns(row: ActivityLogRow): CsvColumn[] {
    const { sentence, actorName, actionName, refusalText } = getActivityText(row);
    return [
      ['type', actionName],
      ['person', actorName],
      ['description', sentence],
      ['refusal', refusalText],
    ];
  }

  function renderRow(row: ActivityLogRow): ReactNode {
    const { sentence, actorName, refusalText } = getActivityText(row);
    const leading = refusalText ? (
      <IconTile name="close-circle-outline" tone="danger" />
    ) : (
      <Photo name={actorName} url={people.users.get(row.userId)?.photoUrl ?? null} size={40} />
    );
    return (
      <Row
        testID="log-row"
        leading={leading}
        title={sentence}
        subtitle={joinDetails(formatDateTime(row.at), refusalText)}
      />
    );
  }

  return (
    <LogView
      {...filterProps}
      fileNamePrefix="activity-log"
      collection={activityLogsCollection}
      spec={spec}
      typeOptions={typeOptions}
      getCsvColumns={getCsvColumns}
      renderRow={renderRow}
    />
  );
}
