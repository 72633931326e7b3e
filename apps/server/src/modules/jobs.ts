import type { Job } from '../jobs/job.ts';
import { AUTH_JOBS } from './auth/jobs.ts';
import { KYC_JOBS } from './kyc/jobs.ts';
import { PAYMENT_JOBS } from './payments/jobs.ts';

// prettier-ignore
export const JOBS: Job[] = [
  ...AUTH_JOBS,
  ...KYC_JOBS,
  ...PAYMENT_JOBS,
];
