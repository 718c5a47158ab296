export const CAPTURE_MODES = {
  menu: {
    label: 'Menu',
    icon: 'restaurant-outline',
    description: 'What to order, what it costs and how to say it',
    canRecord: false,
  },
  meeting: {
    label: 'Meeting',
    icon: 'people-outline',
    description: 'Next actions and a follow-up email',
    canRecord: true,
  },
  study: {
    label: 'Study',
    icon: 'school-outline',
    description: 'Flashcards and a quiz from slides or a lecture',
    canRecord: true,
  },
  document: {
    label: 'Document',
    icon: 'document-text-outline',
    description: 'Key facts and deadlines from a bill, letter or contract',
    canRecord: false,
  },
};
