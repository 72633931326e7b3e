import { File, UploadType } from 'expo-file-system';

import { writeFile } from './file-storage';
import { transfers } from './transfers';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const url = 'http://127.0.0.1/files';
const headers = { authorization: 'Bearer token' };

afterEach(() => {
  jest.restoreAllMocks();
});

describe('uploadFile', () => {
  let file;
  let uploadMock;

  beforeEach(async () => {
    file = await writeFile({ name: 'photo.jpg', mimeType: 'image/jpeg', content: 'jpeg' });
    uploadMock = jest.spyOn(File.prototype, 'upload');
  });

  test('posts the raw bytes with the given headers', async () => {
    await transfers.uploadFile({ url, headers, file });

    expect(uploadMock.mock.contexts[0].uri).toBe(file.uri);
    expect(uploadMock.mock.lastCall).toMatchObject([
      url,
      {
        httpMethod: 'POST',
        uploadType: UploadType.BINARY_CONTENT,
        headers: { authorization: 'Bearer token', 'Content-Type': 'application/octet-stream' },
      },
    ]);
  });

  test('resolves with the status and body of an HTTP error', async () => {
    uploadMock.mockResolvedValue({ status: 413, body: 'too large', headers: {} });

    expect(await transfers.uploadFile({ url, headers, file })).toEqual({
      status: 413,
      body: 'too large',
    });
  });

  test('reports progress as a fraction once the total is known', async () => {
    const onProgress = jest.fn();
    uploadMock.mockImplementation(async (_url, options) => {
      options.onProgress({ bytesSent: 0, totalBytes: -1 });
      options.onProgress({ bytesSent: 1, totalBytes: 4 });
      return { status: 201, body: '', headers: {} };
    });

    await transfers.uploadFile({ url, headers, file, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('rejects when the signal is aborted', async () => {
    const upload = transfers.uploadFile({ url, headers, file, signal: AbortSignal.abort() });

    await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('downloadFile', () => {
  const request = { url, headers, fileName: 'receipt.pdf' };
  let fetchMock;

  beforeEach(() => {
    fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(''));
  });

  test('sends the given headers', async () => {
    await transfers.downloadFile(request);

    expect(fetchMock).toHaveBeenCalledWith(url, expect.objectContaining({ headers }));
  });

  test('stores the response bytes with their content type', async () => {
    const bytes = Uint8Array.of(0x25, 0x50, 0xff, 0x00);
    fetchMock.mockResolvedValue(
      new Response(bytes, { headers: { 'content-type': 'application/pdf; charset=binary' } }),
    );

    const { file } = await transfers.downloadFile(request);

    expect(file).toMatchObject({ name: 'receipt.pdf', mimeType: 'application/pdf', sizeBytes: 4 });
    expect(await new File(file.uri).bytes()).toEqual(bytes);
  });

  test('returns the status and body of an HTTP error instead of a file', async () => {
    fetchMock.mockResolvedValue(new Response('expired', { status: 401 }));

    expect(await transfers.downloadFile(request)).toEqual({
      ok: false,
      status: 401,
      body: 'expired',
    });
  });
});
