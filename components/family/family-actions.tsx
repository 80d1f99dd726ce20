import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '@/components/ui/tile';
import { useAccount } from '@/contexts/account-context';
import { canCreateAuthorization } from '@/domain/authorizations/permissions';
import { useActiveFamilyAuthorizations } from '@/hooks/authorizations/use-authorizations';
import { getLoadedData } from '@/utils/loadable';

const MIN_TILE_WIDTH = 98;

export function FamilyActions(): ReactNode {
  const { t } = useTranslation();
  const { user, school } = useAccount();
  const activeCodeCount = getLoadedData(useActiveFamilyAuthorizations())?.length;
  return (
    <TileGrid minTileWidth={MIN_TILE_WIDTH}>
      {user.role === 'master' && (
        <Tile icon="person-add-outline" label={t('family.invite.action')} onPress={() => router.navigate('/invite')} />
      )}
      {canCreateAuthorization(user, school.policy) && (
        <Tile
          icon="time-outline"
          label={t('gate.authorizationKinds.temporary')}
          onPress={() => router.navigate('/codes/new')}
        />
      )}
      <Tile
        icon="key-outline"
        label={t('authorizations.codes')}
        badgeCount={activeCodeCount}
        onPress={() => router.navigate('/codes')}
      />
    </TileGrid>
  );
}
