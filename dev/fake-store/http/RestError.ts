interface RestErrorData {
  fieldErrors?: Record<string, string>;
  currentRecord?: unknown;
}

/** An error in WordPress's REST shape. A route throws it, and `apiApp` sends it. */
export class RestError extends Error {
  constructor(
    private readonly status: number,
    private readonly code: string,
    message: string,
    private readonly data: RestErrorData = {},
  ) {
    super(message);
  }

  toResponse(): Response {
    const { status, code, message, data } = this;
    return Response.json({ code, message, data: { status, ...data } }, { status });
  }
}

export function createValidationError(fieldErrors: Record<string, string>): RestError {
  const message = Object.values(fieldErrors).join(' ');
  return new RestError(400, 'tillside_validation_failed', message, { fieldErrors });
}

export function createConflictError(message: string, currentRecord: unknown): RestError {
  return new RestError(409, 'tillside_conflict', message, { currentRecord });
}

export function createInvalidKeyError(): RestError {
  return new RestError(401, 'tillside_key_invalid', 'The connection key is not valid.');
}

export function createNoRouteError(): RestError {
  const message = 'No route was found matching the URL and request method.';
  return new RestError(404, 'rest_no_route', message);
}

/** Returns the record whose id is the path parameter `id`, or throws the API's 404 error. */
export function requireRecord<T extends { id: number }>(
  records: T[],
  id: string,
  recordName: string,
): T {
  const record = records.find(candidate => String(candidate.id) === id);
  if (!record)
    throw new RestError(404, 'tillside_not_found', `This ${recordName} no longer exists.`);
  return record;
}
