import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanCard } from '@/components/gate/card/scan-card';
import { CallButton } from '@/components/ui/call-button';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { createScan, type Scan } from '@/domain/gate/scan-card';
import type { Student } from '@/domain/school/student';
import { listReceivingRelatives } from '@/domain/student-log/receivers';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNow } from '@/hooks/time/use-now';
import { joinDetails } from '@/utils/format';

/** The relatives who may collect `student`. A row opens the relative's card, to confirm them by photograph. */
export function ReceivingRelatives({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const families = useGateCollection('families');
  const users = useGateCollection('users');
  const pickupRestrictions = useGateCollection('pickupRestrictions');
  const relatives = listReceivingRelatives({ families, users, pickupRestrictions }, student, useNow(MINUTE_MS));
  const [scan, setScan] = useState<Scan | null>(null);

  return (
    <>
      <SectionLabel>{t('studentLog.receivers.title')}</SectionLabel>
      {relatives.map((user) => (
        <Row
          key={user.id}
          leading={<Photo name={user.name} url={user.photoUrl} />}
          title={user.name}
          subtitle={joinDetails(
            t(`common.relationships.${user.relationship ?? 'other'}`),
            user.role === 'master' && t('common.roles.master'),
          )}
          onPress={() => setScan(createScan({ type: 'user', user }, { method: 'photo' }, clock.getTime()))}
          actions={<CallButton name={user.name} phone={user.phone} />}
        />
      ))}
      {relatives.length === 0 ? (
        <Notice tone="warning" message={t('studentLog.receivers.none')} />
      ) : (
        <Text variant="caption" color="muted">
          {t('studentLog.receivers.hint')}
        </Text>
      )}
      {scan && <ScanCard scan={scan} onClose={() => setScan(null)} />}
    </>
  );
}
