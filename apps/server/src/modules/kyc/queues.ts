import type { Queue } from '../../jobs/job.ts';

export const DELETE_KYC_IMAGE_QUEUE: Queue<{ fileId: string }> = { name: 'delete-kyc-image' };
