export const APPLICATION_ID = 'app.pocketcue';

export const SUBSCRIPTION_PRODUCT_IDS = [
  'app.pocketcue.unlimited.monthly',
  'app.pocketcue.unlimited.yearly',
];
