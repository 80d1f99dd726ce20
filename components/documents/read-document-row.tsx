import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { SchoolDocument } from '@/domain/documents/document';
import type { Group } from '@/domain/school/group';
import type { PdfReader } from '@/hooks/documents/use-pdf-reader';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { joinDetails } from '@/utils/format';
import { FileSheet } from './files/file-sheet';
import { formatGroups } from './format-groups';

interface ReadDocumentRowProps {
  document: SchoolDocument;
  /** The groups that the subtitle may name. */
  groups: readonly Group[];
  reader: PdfReader;
  isChecked?: boolean;
}

export function ReadDocumentRow({ document, groups, reader, isChecked }: ReadDocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const localUri = useMediaUri(document.pdfUrl);
  const pageCountText = reader.pageCount !== null && t('documents.pageCount', { count: reader.pageCount });
  return (
    <>
      <Row
        icon="document-text-outline"
        title={t('documents.read')}
        subtitle={joinDetails('PDF', pageCountText, formatGroups(document.groupIds, groups, t))}
        trailing={isChecked ? <Icon name="checkmark-circle" size={28} color="success" /> : undefined}
        onPress={reader.openReader}
      />
      {reader.isOpen && (
        <FileSheet
          title={document.title}
          mime="application/pdf"
          localUri={localUri}
          onPdfLoad={reader.recordLoad}
          onClose={reader.closeReader}
        />
      )}
    </>
  );
}
