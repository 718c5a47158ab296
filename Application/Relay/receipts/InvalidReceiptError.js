/** A receipt that is forged, malformed or issued for another app or product. */
export class InvalidReceiptError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'InvalidReceiptError';
  }
}
