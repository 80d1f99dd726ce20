import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CodeText } from '@/components/ui/code-text';
import { Columns } from '@/components/ui/columns';
import { CopyButton } from '@/components/ui/copy-button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useFormatters } from '@/hooks/time/use-formatters';
import { showToast } from '@/stores/toast-store';

const MIN_BUTTON_WIDTH = 140;

interface SecretCodeCardProps {
  label: string;
  code: string;
  expiresAt: number;
  /** The text that Share sends. */
  message: string;
  children?: ReactNode;
}

/** A single-use code with its expiry, to copy or share. */
export function SecretCodeCard({ label, code, expiresAt, message, children }: SecretCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatDateTime } = useFormatters();

  function shareMessage(): void {
    sharing.shareText(message).catch(() => showToast(t('family.shareFailed'), 'danger'));
  }

  return (
    <Card borderColor="accent">
      <Text variant="section" color="muted" isCentered>
        {label}
      </Text>
      <CodeText code={code} />
      <Text color="secondary" isCentered>
        {t('family.codeExpiry', { date: formatDateTime(expiresAt) })}
      </Text>
      <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
        <CopyButton text={code} />
        <Button isCompact icon="share-outline" label={t('common.share')} onPress={shareMessage} />
      </Columns>
      {children}
    </Card>
  );
}
