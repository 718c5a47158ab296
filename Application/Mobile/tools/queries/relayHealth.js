import { useStoreQuery } from './storeHooks';

const DEFAULT_SPOKEN_LANGUAGES = ['en'];

/** Returns the ISO 639-1 codes that the relay transcribes, or the default until it responds. */
export const useSpokenLanguages = () =>
  useStoreQuery({
    queryKey: ['relayHealth'],
    read: ({ relay }) => relay.getHealth(),
    dependsOn: [],
    staleTime: Infinity,
  }).data?.spokenLanguages ?? DEFAULT_SPOKEN_LANGUAGES;
