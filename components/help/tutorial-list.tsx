import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { Icon, IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Skeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/contexts/account-context';
import type { Tutorial } from '@/domain/help/tutorial';
import { useTutorials } from '@/hooks/help/use-tutorials';
import { showToast } from '@/stores/toast-store';

function TutorialRow({
  tutorial: { id, title, url, roles },
  isEditable,
}: {
  tutorial: Tutorial;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const roleNames = roles.map((role) => t(`common.roles.${role}`)).join(', ') || t('help.form.everyone');
  const editButton = isEditable && (
    <IconButton
      icon="create-outline"
      label={t('schoolLife.editNamed', { name: title })}
      onPress={() => router.navigate(`/admin/tutorials/${id}`)}
    />
  );

  return (
    <Row
      leading={<IconTile name="play" tone="link" />}
      title={title}
      subtitle={isEditable ? roleNames : t('help.opensInBrowser')}
      trailing={!isEditable && <Icon name="open-outline" color="muted" />}
      actions={editButton}
      touchableProps={{ role: 'link' }}
      onPress={() => openURL(url).catch(() => showToast(t('help.openFailed'), 'danger'))}
    />
  );
}

/** Each state is one row high, so that the built-in guides stay in view offline. */
export function TutorialList(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useAccount().user.role === 'admin';
  const tutorials = useTutorials();

  if (tutorials.status === 'loading') return <Skeleton rowCount={1} />;
  if (tutorials.status !== 'ready') {
    return (
      <Row
        icon="videocam-off-outline"
        title={t(`common.load.${tutorials.status}.title`)}
        actions={<TextButton label={t('common.tryAgain')} onPress={tutorials.retry} />}
      />
    );
  }
  if (tutorials.data.length === 0) {
    return (
      <Row
        icon="videocam-outline"
        title={t('help.empty.title')}
        subtitle={t(isAdmin ? 'help.empty.admin' : 'help.empty.message')}
      />
    );
  }
  return tutorials.data.map((tutorial) => <TutorialRow key={tutorial.id} tutorial={tutorial} isEditable={isAdmin} />);
}
