export const HTTP_STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  not_found: 404,
  limit_exceeded: 413,
  unsupported_media: 415,
  no_text: 422,
  blurred_image: 422,
  no_speech: 422,
  no_items: 422,
  unsupported_language: 422,
  encrypted_pdf: 422,
  corrupt_pdf: 422,
  quota_exceeded: 429,
  internal_error: 500,
  overloaded: 503,
  timeout: 504,
};

/** An expected failure. The app displays `message` verbatim. */
export class RelayError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'RelayError';
    this.code = code;
  }
}
