import { RelayError } from '@pocketcue/contract/errors.js';
import { InvalidResultError } from '@pocketcue/contract/results.js';
import { buildCard } from '../../cards/buildCard.js';

export const runStep = async (options) => {
  try {
    return await buildCard(options);
  } catch (error) {
    if (!(error instanceof InvalidResultError)) throw error;
    throw new RelayError('no_items', 'Nothing usable was found in this capture.');
  }
};
