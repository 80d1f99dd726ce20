import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { reportError } from '@/utils/report-error';
import type { PdfViewerProps } from './pdf-viewer';

const FIT_POLICY_WIDTH = 0;

/** Families upload PDFs too, so a link with any other scheme, such as an app's deep link, is ignored. */
function openWebLink(url: string): void {
  if (/^https?:\/\//i.test(url)) openURL(url).catch(reportError);
}

/** PDFKit and PDFium detect the format from the content, so `uri` needs no file extension. */
export function NativePdfViewer({ uri, onLoad, onError }: PdfViewerProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      style={styles.pdf}
      fitPolicy={FIT_POLICY_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPressLink={openWebLink}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
