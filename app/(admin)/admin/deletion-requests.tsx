import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompleteDeletionSheet } from '@/components/account/deletion/complete-deletion-sheet';
import { DeclineDeletionSheet } from '@/components/account/deletion/decline-deletion-sheet';
import { DeletionRequestCard } from '@/components/account/deletion/deletion-request-card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import type { User } from '@/domain/account/user';
import { useOpenDeletionRequests } from '@/hooks/account/use-open-deletion-requests';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { combineLoadables } from '@/utils/loadable';

export default function DeletionRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const loadable = combineLoadables(useOpenDeletionRequests(), useDirectoryStatus());
  const [userToDecline, setUserToDecline] = useState<User | null>(null);
  const [userToDelete, setUserToDelete] = useState<User | null>(null);
  useMarkSubjectRead('deletionRequest');

  return (
    <Screen title={t('deletion.list.title')} isScrollable={false}>
      <LoadableView loadable={loadable}>
        {([requests]) => (
          <List
            items={requests.flatMap(({ userId, requestedAt }) => {
              const user = users.get(userId);
              return user ? { user, requestedAt } : [];
            })}
            getKey={({ user }) => user.id}
            renderItem={(request) => (
              <DeletionRequestCard
                {...request}
                onDecline={() => setUserToDecline(request.user)}
                onComplete={() => setUserToDelete(request.user)}
              />
            )}
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                title={t('deletion.list.empty.title')}
                message={t('deletion.list.empty.message')}
              />
            }
          />
        )}
      </LoadableView>
      {userToDecline && <DeclineDeletionSheet user={userToDecline} onClose={() => setUserToDecline(null)} />}
      {userToDelete && <CompleteDeletionSheet user={userToDelete} onClose={() => setUserToDelete(null)} />}
    </Screen>
  );
}
