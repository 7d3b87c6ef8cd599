/** An error from another process arrives with its properties, but not its class. */
export function reasonOf<Reason>(error: unknown, reasons: readonly Reason[]): Reason | undefined {
  const given = typeof error === 'object' && error !== null && 'reason' in error && error.reason;
  return reasons.find(reason => reason === given);
}
