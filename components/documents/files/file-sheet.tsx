import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadableView } from '@/components/ui/loadable-view';
import { Sheet } from '@/components/ui/sheet';
import { layout } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';
import { createFileName } from '@/domain/documents/file-name';
import type { MimeType } from '@/domain/media/media';
import type { PdfViewerProps } from '@/services/pdf/pdf-viewer';
import { showToast } from '@/stores/toast-store';
import { getLoadedData, type Loadable } from '@/utils/loadable';
import { ZoomableImage } from './zoomable-image';

interface FileSheetProps {
  title: string;
  mime: MimeType;
  localUri: Loadable<string | null>;
  onPdfLoad?: PdfViewerProps['onLoad'];
  onClose(): void;
}

/** Shows a PDF or an image at full height. */
export function FileSheet({ title, mime, localUri, onPdfLoad, onClose }: FileSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfViewer, files, sharing } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const loadedUri = getLoadedData(localUri);

  async function shareFile(uri: string): Promise<void> {
    try {
      await sharing.shareFile(createFileName(title, mime), await files.readBytes(uri), mime);
    } catch {
      showToast(t('documents.file.shareFailed'), 'danger');
    }
  }

  function renderFile(uri: string | null): ReactNode {
    if (uri === null || isUnreadable) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('documents.file.unreadable.title')}
          message={t('documents.file.unreadable.message')}
        />
      );
    }
    return (
      <View style={[styles.frame, { backgroundColor: colors.border }]}>
        {mime === 'application/pdf' ? (
          <PdfViewer uri={uri} onLoad={(pageCount) => onPdfLoad?.(pageCount)} onError={() => setIsUnreadable(true)} />
        ) : (
          <ZoomableImage uri={uri} label={title} onError={() => setIsUnreadable(true)} />
        )}
      </View>
    );
  }

  const footer = (
    <View style={layout.row}>
      {loadedUri !== null && (
        <IconButton icon="share-outline" label={t('documents.file.share')} onPress={() => shareFile(loadedUri)} />
      )}
      <Button label={t('common.done')} onPress={onClose} style={layout.fill} />
    </View>
  );

  return (
    <Sheet title={title} isScrollable={false} footer={footer} onClose={onClose}>
      <LoadableView loadable={localUri}>{renderFile}</LoadableView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, borderRadius: RADIUS.input, overflow: 'hidden' } });
