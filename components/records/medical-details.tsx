import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/ui/call-button';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { MedicalSection } from '@/domain/records/medical-record';

function MedicalAlertRow({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row title={label} leading={<IconTile name={icon} tone={value ? 'danger' : 'muted'} />}>
      <Text color={value ? 'text' : 'muted'}>{value || t('records.medical.noneReported')}</Text>
    </Row>
  );
}

/** A missing section is reported as missing, never as "no allergies". */
export function MedicalSectionRows({ section }: { section: MedicalSection | null }): ReactNode {
  const { t } = useTranslation();
  if (!section) return <Notice tone="warning" message={t('records.medical.noSection')} />;
  return (
    <>
      <MedicalAlertRow icon="alert-circle-outline" label={t('records.medical.allergies')} value={section.allergies} />
      <MedicalAlertRow icon="pulse-outline" label={t('records.medical.conditions')} value={section.conditions} />
      <Row icon="water-outline" title={t('records.medical.bloodType')}>
        <Text>{section.bloodType === 'unknown' ? t('records.medical.unknownBloodType') : section.bloodType}</Text>
      </Row>
    </>
  );
}

export function EmergencyPhoneRow({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon="medkit-outline"
      title={t('records.medical.emergencyPhone')}
      actions={<CallButton name={phone} phone={phone} />}
    >
      <Text selectable>{phone}</Text>
    </Row>
  );
}
