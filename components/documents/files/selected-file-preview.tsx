import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { RefusalNotice } from '@/components/ui/notice';
import { PickFailureNotice } from '@/components/ui/pick-failure-notice';
import { MEGABYTE } from '@/domain/media/media';
import type { FileSelection } from '@/hooks/documents/use-file-selection';
import { createReadyLoadable } from '@/utils/loadable';
import { FilePreview } from './file-preview';

const KILOBYTE = 1024;

function formatByteCount(byteCount: number): string {
  return byteCount < MEGABYTE ? `${Math.ceil(byteCount / KILOBYTE)} KB` : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

/** The file that a form will upload, and the reason when the latest pick failed. */
export function SelectedFilePreview({
  selection: { file, pickStatus, refusal, clearFile },
  isDisabled,
}: {
  selection: FileSelection;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {file && (
        <FilePreview
          title={file.name}
          subtitle={formatByteCount(file.bytes.length)}
          mime={file.mime}
          localUri={createReadyLoadable(file.uri)}
          actions={
            <IconButton icon="close" label={t('documents.file.remove')} isDisabled={isDisabled} onPress={clearFile} />
          }
        />
      )}
      <PickFailureNotice status={pickStatus} />
      <RefusalNotice refusal={refusal} />
    </>
  );
}
