const DIAGNOSTIC_PROPERTIES = ['name', 'code', 'statusCode', 'responseCode'];

/**
 * Runs a request to an external service and replaces its error with one that is safe to log.
 * Client libraries copy responses, recipients and key ids into their errors, so only the error's
 * name and status codes are kept.
 */
export async function callService<Result>(
  operation: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    throw new Error(`${operation} failed: ${listDiagnostics(error).join(', ')}`);
  }
}

function listDiagnostics(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const diagnostics = DIAGNOSTIC_PROPERTIES.flatMap((property) => {
    const value: unknown = Reflect.get(error, property);
    return typeof value === 'string' || typeof value === 'number' ? `${property}=${value}` : [];
  });
  // fetch reports a network failure as the cause of a generic TypeError.
  return [...diagnostics, ...listDiagnostics(error.cause)];
}
