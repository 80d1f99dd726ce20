import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { getFirstName } from '@/domain/text/names';
import type { AuthorizationDetails } from '@/hooks/authorizations/use-authorization-details';
import { useStatusChipProps } from './use-status-chip-props';

export function AuthorizationStatusLine({
  authorization,
  status,
  creatorName,
  isInForce,
}: AuthorizationDetails): ReactNode {
  const { t } = useTranslation();
  const statusChip = useStatusChipProps(authorization);
  const otherCreatorKey =
    authorization.kind === 'standing' ? 'authorizations.createdBySchool' : 'authorizations.createdByFormerRelative';
  return (
    <>
      <View style={layout.row}>
        <Text variant="caption" color="muted" style={layout.fill}>
          {creatorName ? t('authorizations.createdBy', { name: creatorName }) : t(otherCreatorKey)}
        </Text>
        <StatusChip {...statusChip} />
      </View>
      {status === 'expired' && isInForce && (
        <Notice
          tone="warning"
          message={t('authorizations.card.stillInLine', { name: getFirstName(authorization.personName) })}
        />
      )}
    </>
  );
}
