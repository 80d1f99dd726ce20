import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { RefusalNotice } from '@/components/ui/notice';
import { PickFailureNotice } from '@/components/ui/pick-failure-notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/contexts/services-context';
import type { RosterFilePicker } from '@/hooks/roster/use-roster-file';
import { showToast } from '@/stores/toast-store';
import { createRosterTemplate } from '@/utils/roster-template';

export function RosterStart({ picker }: { picker: RosterFilePicker }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();

  function shareTemplate(): void {
    sharing
      .shareFile(t('roster.template.fileName'), createRosterTemplate(t), 'text/csv')
      .catch(() => showToast(t('roster.template.failed'), 'danger'));
  }

  const footer = (
    <>
      <RefusalNotice refusal={picker.refusal} />
      <PickFailureNotice status={picker.isUnavailable ? 'unavailable' : null} />
      <Button
        icon="folder-open-outline"
        label={t('roster.start.chooseFile')}
        isLoading={picker.isPicking}
        onPress={picker.pickFile}
      />
    </>
  );
  return (
    <Screen title={t('roster.title')} footer={footer}>
      <EmptyState icon="cloud-upload-outline" title={t('roster.start.title')} message={t('roster.start.message')} />
      <Row icon="grid-outline" title={t('roster.start.layouts')} subtitle={t('roster.start.layoutsHint')} />
      <Row icon="shield-checkmark-outline" title={t('roster.start.again')} subtitle={t('roster.start.againHint')} />
      <Row
        icon="document-text-outline"
        title={t('roster.start.template')}
        subtitle={t('roster.start.templateHint')}
        trailing={<Icon name="share-outline" size={24} color="accent" />}
        onPress={shareTemplate}
      />
    </Screen>
  );
}
