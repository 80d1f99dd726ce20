import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HERO_CARD_PADDING, HeroCard } from '@/components/school-life/hero-card';
import { CodeText } from '@/components/ui/code-text';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import { formatCode } from '@/domain/codes/code';
import type { Student } from '@/domain/school/student';
import type { BoardingPass } from '@/domain/transport/boarding-pass';
import { findStop, type Route } from '@/domain/transport/route';
import { useIsPassExpired } from '@/hooks/transport/use-is-pass-expired';
import { useContainerWidth } from '@/hooks/ui/use-container-width';
import { formatPassValidity } from '@/utils/transport/boarding-passes';
import { formatStop } from '@/utils/transport/format-stop';

const MAX_QR_SIZE = 240;

export function BoardingPassCard({
  student,
  boardingPass,
  route,
}: {
  student: Student;
  boardingPass: BoardingPass;
  route: Route;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { width, onLayout } = useContainerWidth();
  const isExpired = useIsPassExpired(boardingPass);
  const { timeZone } = useAccount().school;

  return (
    <View onLayout={onLayout}>
      <HeroCard icon="bus-outline" caption={route.name}>
        <View style={layout.row}>
          <Photo name={student.name} url={student.photoUrl} size={56} />
          <View style={layout.fill}>
            <Text variant="heading">{student.name}</Text>
            <Text color="secondary">{formatStop(findStop(route, boardingPass.stopId))}</Text>
          </View>
        </View>
        {isExpired ? (
          <Notice tone="danger" message={t('transport.pass.expired')} />
        ) : (
          <>
            <QrCode
              value={boardingPass.qrToken}
              label={t('transport.pass.qr')}
              size={Math.min(MAX_QR_SIZE, width - 2 * HERO_CARD_PADDING)}
            />
            <View>
              <CodeText code={formatCode(boardingPass.code)} />
              <Text variant="caption" color="secondary" isCentered>
                {formatPassValidity(boardingPass, timeZone, i18n)}
              </Text>
            </View>
          </>
        )}
      </HeroCard>
    </View>
  );
}
