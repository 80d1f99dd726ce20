import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServicesContext } from '@/contexts/services-context';
import type { Services } from '@/services/services';

const routeContext = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The root component of every entry point. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
