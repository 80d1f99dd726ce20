import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { RefusalNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import { usersCollection } from '@/domain/account/user';
import { canWithdrawRequest } from '@/domain/pickup-requests/pickup-request';
import type { RequestProgress } from '@/domain/pickup-requests/request-progress';
import { islandsCollection } from '@/domain/school/island';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { useDocument } from '@/hooks/data/use-document';
import { useFormatters } from '@/hooks/time/use-formatters';
import { showToast } from '@/stores/toast-store';
import { formatList, joinDetails } from '@/utils/format';
import { getLoadedData } from '@/utils/loadable';
import { RequestSteps } from './request-steps';

function useRequestTitle({ request, stage, islandId }: RequestProgress): string {
  const { t } = useTranslation();
  const isOwnRequest = useAccount().user.id === request.userId;
  const requester = getLoadedData(useDocument(usersCollection, isOwnRequest ? null : request.userId));
  const island = getLoadedData(useDocument(islandsCollection, islandId));

  if (requester) return t('pickupRequests.relativeWaiting', { name: getFirstName(requester.name) });
  if (island) return t('pickupRequests.goToIsland', { island: t('common.islandName', { name: island.name }) });
  return t(stage === 'waiting' ? 'pickupRequests.waiting' : 'pickupRequests.steps.queued');
}

export function RequestStatus({
  progress,
  students,
}: {
  progress: RequestProgress;
  students: readonly Student[];
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatTime } = useFormatters();
  const { runCommand, isPending, refusal } = useCommand('withdrawPickupRequest');
  const title = useRequestTitle(progress);
  const { request, stage, studentIds } = progress;
  const studentNames = students.filter(({ id }) => studentIds.includes(id)).map(({ name }) => getFirstName(name));

  async function withdrawRequest(): Promise<void> {
    const result = await runCommand({ userId: request.userId });
    if (result.isAccepted) showToast(t('pickupRequests.withdrawn'));
  }

  return (
    <Card testID="pickup-request" borderColor="accent" style={styles.card}>
      <View style={layout.row}>
        <IconTile name={stage === 'waiting' ? 'hourglass-outline' : 'navigate-outline'} />
        <View aria-live="polite" style={layout.fill}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              formatList(studentNames, t),
              t('pickupRequests.sentAt', { time: formatTime(request.createdAt) }),
            )}
          </Text>
        </View>
      </View>
      <RequestSteps stage={stage} />
      <RefusalNotice refusal={refusal} />
      {stage === 'waiting' && canWithdrawRequest(user, request.userId) && (
        <Button
          isCompact
          variant="secondary"
          label={t('pickupRequests.withdraw')}
          isLoading={isPending}
          onPress={withdrawRequest}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gap, borderRadius: RADIUS.row } });
