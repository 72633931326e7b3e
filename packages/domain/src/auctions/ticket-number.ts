export function formatTicketNumber(ticketNumber: number): string {
  return String(ticketNumber).padStart(2, '0');
}

/** Returns an ascending copy: the order of the draw's candidates and of the wheel's segments. */
export function sortTicketNumbers(ticketNumbers: readonly number[]): number[] {
  return [...ticketNumbers].sort((left, right) => left - right);
}
