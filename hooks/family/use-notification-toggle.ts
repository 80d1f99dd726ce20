import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/account/user';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { showToast } from '@/stores/toast-store';

interface NotificationToggle {
  isChecked: boolean;
  isDisabled: boolean;
  onChange(isChecked: boolean): void;
}

/** Returns the props of the master's switch for the notifications of `relative`. */
export function useNotificationToggle(relative: User): NotificationToggle {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();
  const { runCommand, isPending } = useCommand('setRelativeNotifications');

  async function setNotifications(notifyEnabled: boolean): Promise<void> {
    const result = await runCommand({ userId: relative.id, notifyEnabled });
    const messageKey = notifyEnabled ? 'family.relative.notificationsOn' : 'family.relative.notificationsOff';
    if (result.isAccepted) showToast(t(messageKey, { name: getFirstName(relative.name) }));
    else showToast(getRefusalText(result), 'danger');
  }

  return { isChecked: relative.notifyEnabled, isDisabled: isPending, onChange: setNotifications };
}
