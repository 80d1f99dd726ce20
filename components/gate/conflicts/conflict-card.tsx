import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonCard } from '@/components/gate/person-card';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { findById } from '@/domain/directory/directory';
import type { Conflict } from '@/domain/gate/conflict';
import { getConflictCause } from '@/domain/gate/conflict-cause';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

export function ConflictCard({ conflict, onResolve }: { conflict: Conflict; onResolve(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const { receiverRef, resolution } = conflict;
  const users = useGateCollection('users');
  const student = findById(useGateCollection('students'), conflict.studentId);
  const master = findById(users, findById(useGateCollection('families'), student?.familyId)?.masterUserId);
  const name = student?.name ?? t('sync.unknownPerson');
  // The directory, not `receiverRef`, names an account holder, so that a deleted account stays anonymous.
  const getUserName = (userId: string): string => findById(users, userId)?.name || t('sync.unknownPerson');
  const receiverName = receiverRef.userId ? getUserName(receiverRef.userId) : receiverRef.name;

  return (
    <PersonCard
      testID="conflict"
      name={name}
      photoUrl={student?.photoUrl ?? null}
      details={joinDetails(
        t(`conflicts.receivers.${receiverRef.type}`, { name: receiverName }),
        formatDeadline(conflict.at),
      )}
      action={master && !resolution && <CallButton name={master.name} phone={master.phone} />}
    >
      <Notice
        tone={resolution ? 'muted' : 'warning'}
        message={t(`conflicts.causes.${getConflictCause(conflict.reason)}`)}
      />
      {resolution && <Notice tone="success" message={resolution.note} />}
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="caption" color="muted">
            {t('conflicts.releasedBy', { name: getUserName(conflict.staffId) })}
          </Text>
          {resolution && (
            <Text variant="caption" color="muted">
              {t('conflicts.resolvedBy', {
                name: getUserName(resolution.resolvedBy),
                time: formatDeadline(resolution.resolvedAt),
              })}
            </Text>
          )}
        </View>
        {!resolution && (
          <Button
            isCompact
            label={t('conflicts.resolve')}
            accessibilityLabel={t('conflicts.resolveLabel', { name })}
            onPress={onResolve}
          />
        )}
      </View>
    </PersonCard>
  );
}
