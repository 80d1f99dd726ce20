import type { ReactNode } from 'react';

import { AnnouncementForm } from '@/components/announcements/announcement-form';

export default function NewAnnouncementScreen(): ReactNode {
  return <AnnouncementForm announcement={null} />;
}
