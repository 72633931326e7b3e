import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../device';

export function PdfView({ file, onPageChange, onError }: PdfViewProps) {
  return (
    <PdfRendererView
      testID="pdf-view"
      source={file.uri}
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
