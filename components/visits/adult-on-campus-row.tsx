import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Photo } from '@/components/ui/photo';
import { MINUTE_MS } from '@/domain/time/duration';
import type { AdultOnCampus } from '@/domain/visits/on-campus';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useNow } from '@/hooks/time/use-now';
import { joinDetails } from '@/utils/format';

interface AdultOnCampusRowProps {
  adult: AdultOnCampus;
  onExit(adult: AdultOnCampus): void;
}

export const AdultOnCampusRow = memo(function AdultOnCampusRow({ adult, onExit }: AdultOnCampusRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const { name, photoUrl, presence, user, visit } = adult;
  const overdueLabel = visit && visit.validTo <= now ? t('visits.statuses.overdue') : undefined;

  function getRoleText(): string {
    if (user) return t(`common.roles.${user.role}`);
    return visit ? t(`gate.verdicts.${visit.kind}`) : t('visits.onCampus.codeHolder');
  }

  return (
    <ChipRow
      testID="adult-row"
      leading={<Photo name={name} url={photoUrl} />}
      title={name}
      subtitle={joinDetails(getRoleText(), t('gate.enteredAt', { time: formatTime(presence.at) }))}
      lowerChip={overdueLabel !== undefined && <StatusChip tone="danger" label={overdueLabel} />}
      chipLabel={overdueLabel}
      onPress={visit ? () => router.push(`/visits/${visit.id}`) : undefined}
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('gate.actions.exit')}
          accessibilityLabel={t('studentLog.exitOf', { name })}
          onPress={() => onExit(adult)}
        />
      }
    />
  );
});
