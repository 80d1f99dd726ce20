import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from './pdf-viewer';

export function NativePdfViewer({ uri, onLoad, onError }: PdfViewerProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      style={styles.pdf}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
