import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

interface DeletionRequestCardProps {
  user: User;
  requestedAt: number;
  onDecline(): void;
  onComplete(): void;
}

export function DeletionRequestCard({ user, requestedAt, onDecline, onComplete }: DeletionRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const family = findById(useGateCollection('families'), user.familyId);
  const { name } = user;

  return (
    <Card>
      <View style={layout.row}>
        <Photo name={name} url={user.photoUrl} size={56} />
        <View style={layout.fill}>
          <Text variant="title">{name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(t(`common.roles.${user.role}`), family && t('common.familyName', { name: family.name }))}
          </Text>
          <Text variant="caption" color="muted">
            {t('deletion.list.requestedAt', { date: formatDateTime(requestedAt) })}
          </Text>
        </View>
        <CallButton name={name} phone={user.phone} />
      </View>
      <View style={layout.row}>
        <Button
          isCompact
          variant="secondary"
          label={t('deletion.list.decline')}
          accessibilityLabel={t('deletion.list.declineFor', { name })}
          onPress={onDecline}
          style={layout.fill}
        />
        <Button
          isCompact
          variant="danger"
          label={t('common.delete')}
          accessibilityLabel={t('deletion.list.deleteFor', { name })}
          onPress={onComplete}
          style={layout.fill}
        />
      </View>
    </Card>
  );
}
