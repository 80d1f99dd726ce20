import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import type { Route } from '@/domain/transport/route';
import { joinDetails } from '@/utils/format';

export function RouteRow({
  route,
  riderCount,
  onPress,
}: {
  route: Route;
  riderCount?: number;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, stops } = route;
  const firstAndLastTimes = [...new Set([stops[0]?.time, stops.at(-1)?.time])];
  const subtitle = joinDetails(
    t('transport.stopCount', { count: stops.length }),
    firstAndLastTimes.join('–'),
    riderCount !== undefined && t('transport.riderCount', { count: riderCount }),
  );

  return <Row icon="bus-outline" title={name} subtitle={subtitle} onPress={onPress} />;
}
