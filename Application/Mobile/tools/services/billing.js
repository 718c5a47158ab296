/**
 * The billing interface, as implemented by a build that has no store binding.
 *
 * - `status()` resolves to `{ isAvailable, offers, purchase }`. An offer is
 *   `{ productId, title, period: 'month' | 'year', price }`, with the store's formatted price.
 * - `purchase(productId)` resolves to a purchase, or to null when the user cancels.
 * - `restore()` resolves to the store account's purchase, or to null when it has none.
 *
 * A purchase is `{ platform, receipt }`, the request body of `POST /entitlement/verify`.
 */
export const createUnavailableBilling = () => ({
  status: async () => ({ isAvailable: false, offers: [], purchase: null }),
  purchase: async (productId) => {
    throw new Error(`Cannot purchase productId "${productId}": this build has no store binding`);
  },
  restore: async () => null,
});
