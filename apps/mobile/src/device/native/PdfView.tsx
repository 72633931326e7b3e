import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../device';

export function PdfView({ file, onPageChange, onError }: PdfViewProps) {
  // On Android the library uses the URI as a path, and a name in an Indic script is percent-encoded.
  const source = Platform.OS === 'android' ? decodeURI(file.uri) : file.uri;

  return (
    <PdfRendererView
      testID="pdf-view"
      source={source}
      style={styles.renderer}
      onPageChange={(pageIndex, pageCount) => onPageChange?.(pageIndex + 1, pageCount)}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  // The library's default is gray in both themes.
  renderer: { backgroundColor: 'transparent' },
});
