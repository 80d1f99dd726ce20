import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { registerOpenForm } from '@/stores/open-forms';
import { DiscardSheet } from './discard-sheet';

/** Asks before a form screen is left. Pass `isDirty && !isSubmitting`, so that a successful save can navigate. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(registerOpenForm, []);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardSheet onDiscard={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />
    )
  );
}
