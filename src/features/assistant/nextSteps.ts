/** Where an answer's button can lead. Stored messages keep these names. */
export const NEXT_STEPS = [
  { name: 'addMedication', href: '/medication/new' },
  { name: 'addSession', href: '/session/new' },
  { name: 'today', href: '/' },
  { name: 'medications', href: '/medications' },
  { name: 'history', href: '/history' },
  { name: 'sessions', href: '/dialysis?view=sessions' },
  { name: 'reports', href: '/dialysis?view=reports' },
  { name: 'library', href: '/library' },
] as const;

export type NextStep = (typeof NEXT_STEPS)[number]['name'];
