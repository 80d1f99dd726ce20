import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyNoticeScreen } from '@/components/attendance/detail/family-notice-screen';
import { SchoolNoticeScreen } from '@/components/attendance/detail/school-notice-screen';
import { RecordScreen } from '@/components/school/record-screen';
import { useAccount } from '@/contexts/account-context';
import { FAMILY_ROLES, hasRole } from '@/domain/account/user';
import { useAttendanceNotice } from '@/hooks/attendance/use-attendance-notices';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';

/** Families, staff and admins share this route, because one notification subject opens it for all of them. */
export default function AttendanceNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useAccount();
  const loadable = useAttendanceNotice(id);
  const NoticeScreen = hasRole(user, FAMILY_ROLES) ? FamilyNoticeScreen : SchoolNoticeScreen;
  useMarkSubjectRead('attendanceNotice', id);

  if (user.role === 'viewer') return <Redirect href="/" />;
  return (
    <RecordScreen title={t('attendance.detailTitle')} loadable={loadable}>
      {(data) => <NoticeScreen {...data} />}
    </RecordScreen>
  );
}
