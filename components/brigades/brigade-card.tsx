import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import type { Brigade } from '@/domain/brigades/brigade';

export function BrigadeCard({ brigade, isEditable }: { brigade: Brigade; isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const userId = useAccount().user.id;
  const { task, instructions, members, userIds } = brigade;

  return (
    <Card testID="brigade" borderColor={userIds.includes(userId) ? 'accent' : 'border'}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text role="heading" variant="header">
            {task}
          </Text>
          <Text variant="caption" color="muted">
            {t('brigades.memberCount', { count: members.length })}
          </Text>
        </View>
        {isEditable && (
          <IconButton
            icon="create-outline"
            label={t('schoolLife.editNamed', { name: task })}
            onPress={() => router.navigate(`/admin/brigades/${brigade.id}`)}
          />
        )}
      </View>
      {instructions !== '' && <Text color="secondary">{instructions}</Text>}
      <View style={layout.tightStack}>
        {members.map(({ id, name }) => (
          <View key={id} style={layout.row}>
            <Photo name={name} url={null} size={36} />
            <Text variant="label" style={layout.fill}>
              {name}
            </Text>
            {id === userId && <StatusChip label={t('brigades.you')} tone="accent" />}
          </View>
        ))}
      </View>
    </Card>
  );
}
