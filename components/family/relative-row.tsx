import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Switch } from '@/components/ui/choice-rows';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { useNotificationToggle } from '@/hooks/family/use-notification-toggle';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { joinDetails } from '@/utils/format';
import { describeRelativeStatus } from './relative-status';

function RelativeControls({ relative, onOpen }: { relative: User; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  const toggle = useNotificationToggle(relative);
  return (
    <>
      <Icon name={toggle.isChecked ? 'notifications' : 'notifications-off-outline'} size={18} color="muted" />
      <Switch {...toggle} label={t('family.relative.notificationsFor', { name: relative.name })} />
      {/* Hidden from screen readers, because it repeats the action of the row. */}
      <Touchable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        label={relative.name}
        onPress={onOpen}
        style={styles.chevron}
      >
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
    </>
  );
}

export function RelativeRow({ relative }: { relative: User }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isActiveRelative = relative.role === 'relative' && relative.status === 'active';
  // The relative's own screen has the same switch, so with large text the row gives its width to the name.
  const hasControls = !useWindowClass().isLargeText && user.role === 'master' && isActiveRelative;
  const statusChip = describeRelativeStatus(relative, t);
  const openRelative = (): void => router.navigate(`/relatives/${relative.id}`);
  return (
    <ChipRow
      testID="relative"
      leading={<Photo name={relative.name} url={relative.photoUrl} />}
      title={relative.name}
      subtitle={joinDetails(
        t(`common.relationships.${relative.relationship ?? 'other'}`),
        relative.id === user.id && t('family.you'),
      )}
      chip={statusChip && <StatusChip {...statusChip} />}
      chipLabel={statusChip?.label}
      actions={hasControls && <RelativeControls relative={relative} onOpen={openRelative} />}
      onPress={openRelative}
    />
  );
}

const styles = StyleSheet.create({
  chevron: { alignSelf: 'stretch', justifyContent: 'center', marginRight: -SPACING.gap, paddingRight: SPACING.tight },
});
