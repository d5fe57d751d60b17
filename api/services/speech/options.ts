export const RECOGNITION_OPTIONS = {
  lang: 'en-US',
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
};

// Apple advises at most 100 phrases.
const MAX_HINTS = 100;

const FIRE_SERVICE_TERMS = [
  'after-action review',
  'apparatus',
  'attack line',
  'backdraft',
  'battalion chief',
  'Bravo side',
  'CAN report',
  'chain of command',
  'Charlie side',
  'CISM',
  'company officer',
  'decon',
  'EAP',
  'EMS',
  'engine company',
  'fireground',
  'flashover',
  'flow path',
  'hazmat',
  'hoseline',
  'IAP',
  'ICS',
  'IDLH',
  'incident commander',
  'ladder company',
  'mayday',
  'mutual aid',
  'NFPA',
  'NIMS',
  'NIOSH',
  'OSHA',
  'overhaul',
  'PAR',
  'PPE',
  'preplan',
  'primary search',
  'probationary',
  'probie',
  'rehab',
  'RIC',
  'RIT',
  'SCBA',
  'size-up',
  'SOG',
  'SOP',
  'standpipe',
  'tailboard',
  'turnout gear',
  'two in two out',
  'ventilation',
  'wildland',
];

/** Phrases that the recognizer should lean toward. */
export function buildHints(fillerWords: readonly string[]): string[] {
  return [...new Set([...FIRE_SERVICE_TERMS, ...fillerWords])].slice(0, MAX_HINTS);
}
