import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { downloadFile } from './queries.ts';
import { FileParameters, StoredFile, UploadQuery } from './schemas.ts';
import { uploadFile } from './upload-file.ts';

const MAXIMUM_UPLOAD_MEGABYTES = 10;

export function registerFileRoutes(app: App, context: Context): void {
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  app.post(
    '/files',
    {
      config: { access: 'signedIn' },
      schema: {
        description: 'The body is the bytes of the file, as application/octet-stream.',
        querystring: UploadQuery,
        response: { 200: StoredFile },
      },
      bodyLimit: MAXIMUM_UPLOAD_MEGABYTES * 1024 * 1024,
      errorHandler(error) {
        if (error.statusCode !== 413) throw error;
        const details = { maximumMegabytes: MAXIMUM_UPLOAD_MEGABYTES };
        throw new ApiError('FILE_TOO_LARGE', error.message, details);
      },
    },
    ({ caller, query, body }) => {
      if (!Buffer.isBuffer(body)) {
        throw new ApiError('INVALID_REQUEST', 'content-type must be application/octet-stream');
      }
      return uploadFile(context, caller, { purpose: query.purpose, bytes: body });
    },
  );

  app.get(
    '/files/:fileId',
    {
      config: { access: 'owner' },
      schema: { params: FileParameters, response: { 200: FileResponse } },
    },
    async ({ caller, params }, reply) =>
      prepareDownload(reply, await downloadFile(context, caller, params.fileId)),
  );
}
