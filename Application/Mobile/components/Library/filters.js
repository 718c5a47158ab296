export const FILTERS = {
  all: {
    label: 'All',
    emptyTitle: 'Capture your first photo or recording',
    emptyHint: 'A menu, a meeting, a lecture or a bill becomes a card you can act on.',
  },
  trips: {
    label: 'Trips',
    captureType: 'menu',
    emptyTitle: 'No trips or menus yet',
    emptyHint: 'Photograph a menu to see what to order, then save the meal to a trip.',
  },
  meetings: {
    label: 'Meetings',
    captureType: 'meeting',
    emptyTitle: 'No meetings yet',
    emptyHint: 'Record a meeting to leave with a checklist and an email.',
  },
  study: {
    label: 'Study',
    captureType: 'study',
    emptyTitle: 'No study sets yet',
    emptyHint: 'Scan slides or record a lecture to get flashcards and a quiz.',
  },
  documents: {
    label: 'Documents',
    captureType: 'document',
    emptyTitle: 'No documents yet',
    emptyHint: 'Scan a bill, letter or contract to find its deadlines.',
  },
};
