import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      hasConnectionBanner={false}
      footer={<Button icon="refresh" label={t('common.recovery.action')} onPress={onRetry} />}
    >
      <EmptyState icon="construct-outline" title={t('common.recovery.title')} message={t('common.recovery.message')} />
    </Screen>
  );
}

/** Shows a recovery screen after a render error. Retrying remounts the app from its persisted state, scan queue included. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
