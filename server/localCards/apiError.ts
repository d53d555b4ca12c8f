/** An answer in the shape of Scryfall's error object. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    details: string,
    readonly extra: {type?: string; subcode?: string; warnings?: string[]} = {},
  ) {
    super(details);
  }

  toJSON() {
    const {status, code, message, extra} = this;
    return {object: 'error', code, status, ...extra, details: message};
  }
}

export const badRequest = (details: string) => new ApiError(400, 'bad_request', details);

export const notFound = (details: string) => new ApiError(404, 'not_found', details);
