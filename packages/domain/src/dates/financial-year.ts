/** Returns the April-to-March year that contains `date`, as '2026-27'. */
export function getFinancialYear(date: string): string {
  const calendarYear = Number(date.slice(0, 4));
  const startYear = date >= `${calendarYear}-04-01` ? calendarYear : calendarYear - 1;
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}
