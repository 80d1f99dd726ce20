import type { ReactNode } from 'react';

import { RouteForm } from '@/components/transport/admin/route-form';

export default function NewRouteScreen(): ReactNode {
  return <RouteForm route={null} />;
}
