import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/job.ts';
import { DELETE_KYC_IMAGE_QUEUE } from './queues.ts';

function deleteImageBytes(context: Context, { fileId }: { fileId: string }): Promise<void> {
  return context.fileStore.deleteFile(fileId);
}

export const KYC_JOBS: Job[] = [{ queue: DELETE_KYC_IMAGE_QUEUE, handle: deleteImageBytes }];
