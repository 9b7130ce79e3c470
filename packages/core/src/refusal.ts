export type RefusalStatus = 400 | 401 | 403 | 404 | 408 | 409 | 413 | 415 | 422 | 429 | 503 | 507;

export type RefusalDetails = Record<string, unknown>;

/**
 * A "no" with a message fit to show. Rules throw it on the device and on the server alike;
 * over HTTP it travels as `{ code, message, details }`.
 */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly details?: RefusalDetails,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export function malformed(message: string, details?: RefusalDetails): Refusal {
  return new Refusal(400, 'invalid_input', message, details);
}

export function forbidden(message = 'Your role does not allow this'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

/** Also the answer for another business's record, so that its existence does not leak. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `${what} not found`);
}

export function conflict(code: string, message: string, details?: RefusalDetails): Refusal {
  return new Refusal(409, code, message, details);
}

export function brokenRule(code: string, message: string, details?: RefusalDetails): Refusal {
  return new Refusal(422, code, message, details);
}
