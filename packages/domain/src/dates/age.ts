import { addMonths } from './business-date.ts';

const MINIMUM_AGE_YEARS = 18;

export function isAdult(dateOfBirth: string, today: string): boolean {
  return dateOfBirth <= addMonths(today, -MINIMUM_AGE_YEARS * 12);
}
