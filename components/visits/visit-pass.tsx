import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { CodeText } from '@/components/ui/code-text';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import { formatCode } from '@/domain/codes/code';
import type { Visit } from '@/domain/visits/visit';
import { useFormatters } from '@/hooks/time/use-formatters';
import { formatCalendarDate, joinDetails } from '@/utils/format';

const QR_SIZE = 208;

/** What the visitor receives as a picture, so it names the school and the date in full. */
export function VisitPass({ visit, hasEnded, ref }: { visit: Visit; hasEnded: boolean; ref: Ref<View> }): ReactNode {
  const { t, i18n } = useTranslation();
  const { school } = useAccount();
  const { formatTime, formatDateTime } = useFormatters();
  const date = formatCalendarDate(visit.schoolDay, t('common.dayPattern'), i18n.language);

  return (
    <View ref={ref} collapsable={false}>
      <Card>
        <View style={layout.row}>
          <Photo name={visit.name} url={visit.photoUrl} size={64} />
          <View style={layout.fill}>
            <Text variant="header">{visit.name}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(t(`gate.verdicts.${visit.kind}`), visit.organization)}
            </Text>
          </View>
        </View>
        {hasEnded ? (
          <Notice tone="muted" message={t('visits.pass.ended', { time: formatDateTime(visit.validTo) })} />
        ) : (
          <>
            <QrCode value={visit.qrToken} label={t('visits.pass.qr')} size={QR_SIZE} />
            <CodeText code={formatCode(visit.code)} />
            <Text variant="caption" color="muted" isCentered>
              {t('visits.pass.validity', { school: school.name, date, time: formatTime(visit.validTo) })}
            </Text>
          </>
        )}
      </Card>
    </View>
  );
}
