import type { ReactNode } from 'react';

import { EventForm } from '@/components/events/event-form';

export default function NewEventScreen(): ReactNode {
  return <EventForm event={null} />;
}
