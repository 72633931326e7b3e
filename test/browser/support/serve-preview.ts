import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

/** An empty page on the preview's origin, where storage can be written while the app is closed. */
export const BLANK_PAGE_PATH = '/blank.html';

/** A path that names no file is an app route, which index.html serves. */
function resolveFilePath(urlPath: string): string {
  const filePath = path.join(BUILD_DIRECTORY, path.normalize(decodeURIComponent(urlPath)));
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(BUILD_DIRECTORY, 'index.html');
}

export async function servePreview() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = resolveFilePath(pathname);
    response.writeHead(200, {
      'content-type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
      'cache-control': 'max-age=3600',
    });
    if (pathname === BLANK_PAGE_PATH) response.end();
    else createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
