import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row, type RowProps } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { MimeType } from '@/domain/media/media';
import { getLoadedData, type Loadable } from '@/utils/loadable';
import { FileSheet } from './file-sheet';

interface FilePreviewProps extends Pick<RowProps, 'title' | 'subtitle' | 'actions'> {
  mime: MimeType;
  localUri: Loadable<string | null>;
}

/** A row that opens the file. An image also has a thumbnail. */
export function FilePreview({ mime, localUri, ...row }: FilePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isImage = mime !== 'application/pdf';
  const uri = getLoadedData(localUri);

  return (
    <>
      {isImage && (
        <Touchable
          label={t('documents.file.open', { name: row.title })}
          onPress={() => setIsOpen(true)}
          style={[layout.centered, styles.thumbnail, { backgroundColor: colors.border }]}
        >
          {uri ? (
            <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="image-outline" size={40} color="muted" />
          )}
        </Touchable>
      )}
      <Row {...row} icon={isImage ? 'image-outline' : 'document-text-outline'} onPress={() => setIsOpen(true)} />
      {isOpen && <FileSheet title={row.title} mime={mime} localUri={localUri} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { height: 190, borderRadius: RADIUS.row, overflow: 'hidden' } });
