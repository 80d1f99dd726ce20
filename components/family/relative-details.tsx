import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { PhoneRow } from '@/components/credential/phone-row';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/choice-rows';
import { navigateBack } from '@/components/ui/header';
import { Row } from '@/components/ui/row';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { formatCredentialId } from '@/domain/codes/code';
import { useNotificationToggle } from '@/hooks/family/use-notification-toggle';
import { joinDetails } from '@/utils/format';
import { DeleteRelativeSheet } from './delete-relative-sheet';
import { PersonPortrait } from './person-portrait';
import { describeRelativeStatus } from './relative-status';

function NotificationsRow({ relative }: { relative: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...useNotificationToggle(relative)}
      icon="notifications-outline"
      title={t('family.relative.notifications')}
      subtitle={t('family.relative.notificationsHint')}
    />
  );
}

function ReadOnlyPhoneRow({ relative: { name, phone } }: { relative: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon="call-outline"
      title={phone || t('credential.phone.none')}
      subtitle={t('credential.phone.label')}
      actions={<CallButton name={name} phone={phone} />}
    />
  );
}

export function RelativeDetails({ relative }: { relative: User }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  const { relationship, role, status, credentialId } = relative;
  const statusChip = describeRelativeStatus(relative, t);
  const isOwnAccount = relative.id === user.id;
  const canManage = user.role === 'master' && !isOwnAccount;

  return (
    <>
      <Card>
        <PersonPortrait
          person={relative}
          details={joinDetails(relationship && t(`common.relationships.${relationship}`), t(`common.roles.${role}`))}
        />
        {status !== 'active' && statusChip && (
          <View style={layout.centered}>
            <StatusChip {...statusChip} />
          </View>
        )}
        <TakePhotoButton subjectType="user" subject={relative} />
      </Card>
      {canManage || isOwnAccount ? <PhoneRow user={relative} /> : <ReadOnlyPhoneRow relative={relative} />}
      {canManage && status === 'active' && <NotificationsRow relative={relative} />}
      <Row
        icon="lock-closed-outline"
        title={t('credential.id', { id: formatCredentialId(credentialId) })}
        subtitle={t(isOwnAccount ? 'credential.lockedFields' : 'family.relative.lockedFields')}
      />
      <View style={layout.fill} />
      {canManage && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('family.relative.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteRelativeSheet relative={relative} onDeleted={navigateBack} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}
