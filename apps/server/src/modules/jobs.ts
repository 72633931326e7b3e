import type { Job } from '../jobs/job.ts';
import { ALERT_JOBS } from './alerts/jobs.ts';
import { AUCTION_JOBS } from './auctions/jobs.ts';
import { AUTH_JOBS } from './auth/jobs.ts';
import { STATEMENT_IMPORT_JOBS } from './bank-credits/imports/jobs.ts';
import { KYC_JOBS } from './kyc/jobs.ts';
import { OPERATOR_HOME_JOBS } from './operator-home/jobs.ts';
import { OPERATOR_JOBS } from './operators/jobs.ts';
import { PAYMENT_JOBS } from './payments/jobs.ts';
import { RECORD_JOBS } from './records/jobs.ts';
import { SETTLEMENT_JOBS } from './settlements/jobs.ts';

// prettier-ignore
export const JOBS: Job[] = [
  ...ALERT_JOBS,
  ...AUCTION_JOBS,
  ...AUTH_JOBS,
  ...KYC_JOBS,
  ...OPERATOR_HOME_JOBS,
  ...OPERATOR_JOBS,
  ...PAYMENT_JOBS,
  ...RECORD_JOBS,
  ...SETTLEMENT_JOBS,
  ...STATEMENT_IMPORT_JOBS,
];
