/** Cash of this amount or more from one person in one day is refused. */
export const CASH_LIMIT_PAISE = 2_00_000_00;
export const DEFAULT_UPI_LIMIT_PAISE = 1_00_000_00;
/** After this time an unconfirmed payment fails and its ticket hold is released. */
export const PAYMENT_EXPIRY_HOURS = 24;
/** The number of tickets that one user may hold, unpaid, at a time. */
export const MAXIMUM_HOLD_COUNT = 2;
