import { router } from 'expo-router';
import type { IconName } from '@/components/ui/icon';
import type { NotificationSubject } from '@/domain/notifications/notification';

interface SubjectTarget {
  icon: IconName;
  getHref(id: string): string;
  isTab?: boolean;
}

export const SUBJECT_TARGETS: Record<NotificationSubject['type'], SubjectTarget> = {
  student: { icon: 'school-outline', getHref: (id) => `/my-students/${id}` },
  family: { icon: 'people-outline', getHref: () => '/family', isTab: true },
  authorization: { icon: 'key-outline', getHref: (id) => `/codes/${id}` },
  exitValidation: { icon: 'hand-left-outline', getHref: (id) => `/exit-validations/${id}` },
  conflict: { icon: 'warning-outline', getHref: () => '/admin/conflicts' },
  account: { icon: 'person-circle-outline', getHref: () => '/credential', isTab: true },
  person: { icon: 'person-outline', getHref: (id) => `/admin/people/${id}` },
  deletionRequest: { icon: 'trash-outline', getHref: () => '/admin/deletion-requests' },
  document: { icon: 'document-text-outline', getHref: (id) => `/documents/${id}` },
  attendanceNotice: { icon: 'calendar-outline', getHref: (id) => `/attendance/${id}` },
  event: { icon: 'ticket-outline', getHref: (id) => `/events/${id}` },
  announcement: { icon: 'megaphone-outline', getHref: (id) => `/announcements/${id}` },
  brigade: { icon: 'shield-checkmark-outline', getHref: () => '/brigades' },
  transport: { icon: 'bus-outline', getHref: () => '/transport' },
};

export function openSubject({ type, id }: NotificationSubject): void {
  const { getHref, isTab } = SUBJECT_TARGETS[type];
  // From a screen above the tabs, navigate() would stack a second tab navigator.
  if (isTab && router.canDismiss()) router.dismissTo(getHref(id));
  else router.navigate(getHref(id));
}
