import type { FastifyReply } from 'fastify';
import { Type } from 'typebox';

export interface DownloadFile {
  /** Characters other than ASCII letters, digits, `.`, `_` and `-` are replaced. */
  fileName: string;
  contentType: string;
  bytes: Buffer;
}

export const FileResponse = Type.Unsafe<Buffer>({ type: 'string', format: 'binary' });

/** Sets the download headers, and returns the body for the handler to return. */
export function prepareDownload(reply: FastifyReply, file: DownloadFile): Buffer {
  const fileName = file.fileName.replaceAll(/[^\w.-]+/g, '-');
  reply.type(file.contentType).header('content-disposition', `attachment; filename="${fileName}"`);
  return file.bytes;
}
