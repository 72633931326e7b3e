import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfView } from './PdfView';

// The library's own mock discards the props under test.
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

const file = {
  uri: 'file:///cache/FDR.pdf',
  name: 'FDR.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 4,
};

test('passes the local file to the renderer', async () => {
  await render(<PdfView file={file} />);

  expect(screen.getByTestId('pdf-view')).toHaveProp('source', file.uri);
});

test('decodes a Tamil file name on Android, and keeps it encoded on iOS', async () => {
  const decodedUri = 'file:///cache/விதிகள்.pdf';
  const uri = encodeURI(decodedUri);

  await render(<PdfView file={{ ...file, uri }} />);

  const expectedSource = Platform.select({ android: decodedUri, ios: uri });
  expect(screen.getByTestId('pdf-view')).toHaveProp('source', expectedSource);
});

test('converts the zero-based page index to a page number', async () => {
  const onPageChange = jest.fn();
  await render(<PdfView file={file} onPageChange={onPageChange} />);

  await fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 0, 3);

  expect(onPageChange).toHaveBeenCalledWith(1, 3);
});
