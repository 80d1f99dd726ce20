import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import type { ReasonCode } from '@/domain/commands/reason-code';
import type { Refusal } from '@/domain/commands/result';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import type { gate } from '@/locales/en/gate';
import { VerdictPanel } from './verdict-panel';

interface Presentation {
  icon: IconName;
  title: keyof typeof gate.verdicts;
  headline: keyof typeof gate.headlines;
}

const DEFAULT_PRESENTATION: Presentation = {
  icon: 'alert-circle-outline',
  title: 'notChecked',
  headline: 'notChecked',
};

const PRESENTATION_BY_REASON: Partial<Record<ReasonCode, Presentation>> = {
  tokenExpired: { icon: 'time-outline', title: 'codeNotValid', headline: 'expired' },
  authorizationExpired: { icon: 'time-outline', title: 'codeNotValid', headline: 'expired' },
  visitEnded: { icon: 'time-outline', title: 'codeNotValid', headline: 'expired' },
  tokenNotYetValid: { icon: 'hourglass-outline', title: 'codeNotValid', headline: 'notStarted' },
  authorizationNotStarted: { icon: 'hourglass-outline', title: 'codeNotValid', headline: 'notStarted' },
  tokenInvalid: { icon: 'help-circle-outline', title: 'codeNotValid', headline: 'unknownCode' },
  codeUnknown: { icon: 'help-circle-outline', title: 'codeNotValid', headline: 'unknownCode' },
  tagUnknown: { icon: 'radio-outline', title: 'codeNotValid', headline: 'unknownTag' },
  authorizationRevoked: { icon: 'ban-outline', title: 'codeNotValid', headline: 'revoked' },
  authorizationUsed: { icon: 'checkmark-done-outline', title: 'codeNotValid', headline: 'used' },
  receiverRestricted: { icon: 'hand-left-outline', title: 'noAccess', headline: 'restricted' },
  accountInactive: { icon: 'person-remove-outline', title: 'noAccess', headline: 'inactive' },
  studentWithdrawn: { icon: 'person-remove-outline', title: 'noAccess', headline: 'inactive' },
  offlineForeignReceiver: { icon: 'cloud-offline-outline', title: 'notChecked', headline: 'offline' },
  scanExpired: { icon: 'time-outline', title: 'scanAgain', headline: 'scanExpired' },
};

interface RefusalPanelProps {
  refusal: Refusal;
  /** Replaces "Do not release a student". */
  instruction?: string;
  /** A second `Button`. */
  alternativeAction?: ReactNode;
  onClose(): void;
}

export function RefusalPanel({ refusal, instruction, alternativeAction, onClose }: RefusalPanelProps): ReactNode {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();
  const { icon, title, headline } = PRESENTATION_BY_REASON[refusal.reason] ?? DEFAULT_PRESENTATION;
  const footer = (
    <>
      <Button icon="scan-outline" label={t('gate.verdicts.scanAgain')} onPress={onClose} />
      {alternativeAction}
    </>
  );

  return (
    <VerdictPanel
      verdict={{
        tone: 'danger',
        title: t(`gate.verdicts.${title}`),
        subtitle: instruction ?? t('gate.card.doNotRelease'),
      }}
      footer={footer}
      onClose={onClose}
    >
      <EmptyState icon={icon} title={t(`gate.headlines.${headline}`)} message={getRefusalText(refusal)} />
    </VerdictPanel>
  );
}
