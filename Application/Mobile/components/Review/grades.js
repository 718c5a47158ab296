export const GRADES = [
  { grade: 'again', label: 'Again', tone: 'error' },
  { grade: 'good', label: 'Good', tone: 'action' },
  { grade: 'easy', label: 'Easy', tone: 'success' },
];
