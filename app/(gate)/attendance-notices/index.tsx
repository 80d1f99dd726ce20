import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoEntryList } from '@/components/attendance/no-entry-list';
import { ReviewList } from '@/components/attendance/review-list';
import { SchoolNoticeList } from '@/components/attendance/school-notice-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccount } from '@/contexts/account-context';

const STAFF_TABS = ['notices', 'noEntry'] as const;
const ADMIN_TABS = ['review', ...STAFF_TABS] as const;

export default function AttendanceNoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const tabs = useAccount().user.role === 'admin' ? ADMIN_TABS : STAFF_TABS;
  const [tab, setTab] = useState<(typeof ADMIN_TABS)[number]>(tabs[0]);

  // NoEntryList has its own main action.
  const footer = tab !== 'noEntry' && (
    <Button icon="add" label={t('attendance.form.title')} onPress={() => router.navigate('/attendance-notices/new')} />
  );

  return (
    <Screen title={t('attendance.title')} footer={footer} isScrollable={false}>
      <SegmentedControl
        label={t('attendance.tabs.label')}
        options={tabs.map((value) => ({ value, label: t(`attendance.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'review' && <ReviewList />}
      {tab === 'notices' && <SchoolNoticeList />}
      {tab === 'noEntry' && <NoEntryList />}
    </Screen>
  );
}
