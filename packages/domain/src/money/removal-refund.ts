/** The fee is the commission unless the operator lowers it, and never exceeds the cash paid. */
export function calculateRemovalRefund({
  cashPaidPaise,
  commissionPaise,
  requestedFeePaise = commissionPaise,
}: {
  cashPaidPaise: number;
  commissionPaise: number;
  requestedFeePaise?: number;
}): { feePaise: number; refundPaise: number } {
  if (requestedFeePaise < 0) {
    throw new RangeError(`requestedFeePaise (${requestedFeePaise}) must not be negative`);
  }
  const feePaise = Math.min(requestedFeePaise, commissionPaise, cashPaidPaise);
  return { feePaise, refundPaise: cashPaidPaise - feePaise };
}
