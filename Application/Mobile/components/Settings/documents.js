import { FREE_ACTIONS_PER_MONTH } from '@pocketcue/contract/limits.js';
import { UPLOAD_DISCLOSURES } from '../Consent/uploadDisclosures';

const ACCURACY_SECTION = {
  title: 'Results can be wrong',
  description:
    'Cards are made by AI. Check prices, dates and amounts against the source, and always ask the staff about allergens. Nothing here is medical, legal or financial advice.',
};

export const ABOUT_DOCUMENT = {
  icon: 'information-circle-outline',
  title: 'About Pocketcue',
  sections: [
    {
      title: 'What it does',
      description:
        'Pocketcue turns a photo or a recording into a card that tells you what to order, do, learn or pay.',
    },
    ACCURACY_SECTION,
    {
      title: 'Open models',
      description:
        'Text is read with PP-OCR and Tesseract (Apache 2.0). Speech is transcribed with Moonshine and Silero VAD (MIT).',
    },
    {
      title: 'Type and icons',
      description: 'Inter (SIL Open Font License) and Ionicons (MIT).',
    },
  ],
};

export const PRIVACY_DOCUMENT = {
  icon: 'shield-checkmark-outline',
  title: 'Privacy policy',
  sections: [
    {
      title: 'What stays on your phone',
      description:
        'Your library, with its photos and recordings, is stored on this phone. Your allergies and diet are never uploaded. Pocketcue has no ads and no analytics.',
    },
    ...UPLOAD_DISCLOSURES,
    {
      title: 'What the server remembers',
      description:
        'How many actions you have used and, if you subscribe, the product and its dates. These are filed under a scrambled form of your install ID.',
    },
    {
      title: 'Backups',
      description:
        'An iPhone’s own device backups include your library; Android’s do not. A backup file that you make in Settings is not encrypted, so keep it somewhere safe.',
    },
    {
      title: 'Deleting your data',
      description:
        '“Delete all data” in Settings erases your library and any results that the server still holds.',
    },
  ],
};

export const TERMS_DOCUMENT = {
  icon: 'reader-outline',
  title: 'Terms of use',
  sections: [
    ACCURACY_SECTION,
    {
      title: 'Your content',
      description:
        'What you capture remains yours. Capture only what you have the right to use, and get everyone’s consent before recording them.',
    },
    {
      title: 'Free plan',
      description: `You get ${FREE_ACTIONS_PER_MONTH} actions each calendar month. A new card, a regeneration or an email draft uses one. Capturing, replaying, editing, reviewing and reminders are always free.`,
    },
    {
      title: 'Subscription',
      description:
        'Unlimited is billed by your app store and renews automatically unless you cancel at least 24 hours before the period ends. Cancellations and refunds are handled by the store.',
    },
  ],
};
