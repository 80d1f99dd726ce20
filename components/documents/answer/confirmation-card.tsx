import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { type ConfirmationState, createLockRefusal, type DocumentConfirmation } from '@/domain/documents/confirmation';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { DigitBoxes, type DigitBoxesProps } from './digit-boxes';

interface ConfirmationCardProps extends Pick<DigitBoxesProps, 'value' | 'onChange' | 'error'> {
  confirmation: DocumentConfirmation | null;
  state: ConfirmationState;
  now: number;
  isSendingCode: boolean;
  onSendCode(): void;
}

/** "8:41" */
function formatCountdown(durationMs: number): string {
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(durationMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}

export function ConfirmationCard({
  confirmation,
  state,
  now,
  isSendingCode,
  onSendCode,
  ...field
}: ConfirmationCardProps): ReactNode {
  const { t } = useTranslation();

  function renderStatus(): ReactNode {
    if (!confirmation || state === 'noCode') {
      return (
        <Text variant="caption" color="muted">
          {t('documents.code.hint')}
        </Text>
      );
    }
    if (state === 'locked') return <RefusalNotice refusal={createLockRefusal(confirmation)} />;
    if (state === 'codeExpired') return <Notice tone="warning" message={t('reasons.confirmationCodeExpired')} />;
    return (
      <View style={[layout.row, styles.countdown]}>
        <Text variant="caption" color="muted" style={layout.fill}>
          {t('documents.code.expiresIn', { time: formatCountdown(confirmation.codeExpiresAt - now) })}
        </Text>
        <TextButton label={t('documents.code.sendAgain')} isDisabled={isSendingCode} onPress={onSendCode} />
      </View>
    );
  }

  return (
    <Card>
      <SectionLabel>{t('documents.code.label')}</SectionLabel>
      <DigitBoxes {...field} label={t('documents.code.label')} isDisabled={state !== 'codeSent'} />
      {renderStatus()}
    </Card>
  );
}

// The button's touch target is taller than its text, so the row overlaps the card's spacing.
const styles = StyleSheet.create({ countdown: { marginVertical: -10 } });
