import { RESULT_RETENTION_HOURS } from '@pocketcue/contract/limits.js';

export const UPLOAD_DISCLOSURES = [
  {
    icon: 'cloud-upload-outline',
    title: 'What is sent',
    description:
      'The photos, audio, PDF or text you capture, with your language, region, time zone and a random install ID. There is no account.',
  },
  {
    icon: 'server-outline',
    title: 'Where it goes',
    description: 'To Pocketcue’s own server, where AI models read it to make your card.',
  },
  {
    icon: 'time-outline',
    title: 'How long it is kept',
    description: `Uploads are deleted as soon as they have been read. Results are held for your phone to collect, for ${RESULT_RETENTION_HOURS} hours at most.`,
  },
];
