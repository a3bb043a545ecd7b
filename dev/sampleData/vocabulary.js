// Invented names, addresses and rates.
export const FIRST_NAMES =
  'Dana Marcus Priya Luis Ken Grace Tom Ana Ivy Sam Jo Omar Beth Ángel Wei Nadia Carl Rosa Devon Hannah'.split(
    ' ',
  );

export const LAST_NAMES =
  "Whitfield Oyelaran Raman Peña Sato Okafor Becker Duarte Chen Ruiz Adler Haddad Nolan Muñoz O'Brien Kowalski Nguyen Larsen".split(
    ' ',
  );

export const STREETS = [
  'Alder Court',
  'Birchwood Lane',
  'Harbor View Road',
  'Canal Street',
  'Orchard Row',
  'Mill Pond Drive',
  'Quarry Hill',
  'Linden Avenue',
  'Prairie Way',
  'Foundry Street',
];

export const NOTES = [
  'Gate code 4417. Dog in the back yard.',
  'Replaced the corroded ground block. Signal is good at both outlets.',
  'Squirrel damage on the drop, about 20 ft from the tap.',
  'Customer wants the modem in the upstairs office.',
  'Removed a four-way splitter in the crawl space.',
];

// A type that is listed more than once is picked more often.
export const JOB_TYPE_NAMES = [
  'Installation',
  'Installation',
  'Installation',
  'Service call',
  'Service call',
  'Reconnect',
];

export const PRICES = [
  {kind: 'jobType', name: 'Installation', payCents: 4500},
  {kind: 'jobType', name: 'Service call', payCents: 2800},
  {kind: 'jobType', name: 'Reconnect', payCents: 2200},
  {kind: 'task', name: 'Extra outlet', payCents: 1000},
  {kind: 'task', name: 'Wall fish', payCents: 2500},
  {kind: 'task', name: 'Aerial drop', payCents: 2200},
  {kind: 'task', name: 'Drop bury, per foot', payCents: 35},
];

export const EQUIPMENT = [
  {name: 'Modem', category: 'modem', payCents: 500},
  {name: 'TV box', category: 'tvBox', payCents: 500},
  {name: 'Wi-Fi extender', category: 'extender', payCents: null},
];

/** `percent` is the chance on each workday. */
export const EXPENSES = [
  {
    percent: 60,
    category: 'fuel',
    scope: 'day',
    note: 'Half tank',
    maxCents: 5200,
  },
  {
    percent: 25,
    category: 'supplies',
    scope: 'day',
    note: 'Compression fittings',
    maxCents: 2400,
  },
  {
    percent: 8,
    category: 'tools',
    scope: 'day',
    note: 'Coax stripper',
    maxCents: 7000,
  },
  {
    percent: 15,
    category: 'vehicle',
    scope: 'week',
    note: 'Van insurance',
    maxCents: 9000,
  },
  {percent: 15, category: 'phone', scope: 'week', note: null, maxCents: 2500},
];
