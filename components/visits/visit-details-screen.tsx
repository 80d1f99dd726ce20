import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip-row';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/contexts/services-context';
import { SECOND_MS } from '@/domain/time/duration';
import type { Visit } from '@/domain/visits/visit';
import { useIsInputDelayed } from '@/hooks/gate/use-is-input-delayed';
import { useNow } from '@/hooks/time/use-now';
import { useAdultAction } from '@/hooks/visits/use-adult-action';
import { useVisitPresence } from '@/hooks/visits/use-visit-presence';
import { showToast } from '@/stores/toast-store';
import { EndVisitButton } from './end-visit-button';
import { VisitPass } from './visit-pass';
import { VisitStatusChip } from './visit-status-chip';

export function VisitDetailsScreen({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const passRef = useRef<View>(null);
  const hasEnded = useNow(SECOND_MS) >= visit.validTo;
  const actionType = useVisitPresence(visit)?.isOnCampus ? 'exit' : 'entry';
  const isInputDelayed = useIsInputDelayed(actionType, { isDelayedOnMount: false });
  const { state, isPending, registerAdult } = useAdultAction({ subjectType: 'visit', subjectId: visit.id }, visit.name);

  function sharePass(): void {
    if (passRef.current) sharing.shareView(passRef.current).catch(() => showToast(t('visits.shareFailed'), 'danger'));
  }

  const footer = (actionType === 'exit' || !hasEnded) && (
    <>
      <GateActionNotice state={state} />
      <Button
        variant={actionType === 'entry' ? 'primary' : 'secondary'}
        icon={actionType === 'entry' ? 'enter-outline' : 'exit-outline'}
        label={t(`visits.register.${actionType}`)}
        isLoading={isPending}
        isDisabled={isInputDelayed}
        onPress={() => registerAdult(actionType)}
      />
    </>
  );

  return (
    <Screen
      title={t('visits.pass.title')}
      action={!hasEnded && <IconButton icon="share-outline" label={t('common.share')} onPress={sharePass} />}
      footer={footer}
    >
      <VisitPass ref={passRef} visit={visit} hasEnded={hasEnded} />
      <ChipRow icon="location-outline" title={t('visits.pass.status')} chip={<VisitStatusChip visit={visit} />} />
      <Row icon="person-outline" title={t('visits.pass.host', { host: visit.host })} subtitle={visit.purpose} />
      {!hasEnded && <EndVisitButton visit={visit} />}
    </Screen>
  );
}
