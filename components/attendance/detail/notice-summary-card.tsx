import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NOTICE_STATUS_TONES } from '@/components/attendance/attendance-notice-row';
import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import { getNoticeStatus } from '@/domain/attendance/attendance-notice';
import { studentsCollection } from '@/domain/school/student';
import type { NoticeWithOutcome } from '@/hooks/attendance/use-attendance-notices';
import { useDocument } from '@/hooks/data/use-document';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { getLoadedData } from '@/utils/loadable';

export function NoticeSummaryCard({ notice, outcome }: NoticeWithOutcome): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const student = getLoadedData(useDocument(studentsCollection, notice.studentId));
  const status = getNoticeStatus(notice, outcome);
  const tone = NOTICE_STATUS_TONES[status];
  const isAwaitingOwnReview = useAccount().user.role === 'admin' && status === 'justified';

  return (
    <Card>
      <View style={layout.row}>
        <Photo name={notice.studentName} url={student?.photoUrl ?? null} size={84} />
        <View style={styles.identity}>
          <Text variant="heading">{notice.studentName}</Text>
          <Text color="secondary">{joinDetails(t(`attendance.kinds.${notice.kind}`), formatDay(notice.date))}</Text>
          <StatusChip label={t(`attendance.statuses.${status}`)} tone={tone} />
        </View>
      </View>
      {notice.note !== '' && (
        <Row icon="chatbox-ellipses-outline" title={t('attendance.note')}>
          <Text color="secondary">{notice.note}</Text>
        </Row>
      )}
      {outcome && !isAwaitingOwnReview && (
        <Notice tone={tone} message={t(`attendance.outcome.${outcome.status}`, { reason: outcome.rejectionReason })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ identity: { flex: 1, alignItems: 'flex-start', gap: 3 } });
