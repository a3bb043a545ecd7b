// Every screen, dialog and state. A step is the name of a control to tap,
// {[fieldLabel]: text} to fill in, or a function of the app driver.
const ACTIVE_JOB = /^On Job/;
const PRICING = ['More', /^Pricing/];
const SETTINGS = ['More', /^Settings/];
const TAXES = ['More', /^Taxes/];
const PAY = ['More', /^Check my pay/];
const SHORT_WEEK = [...PAY, /Short \$/];
const OPEN_WEEK = [...PAY, /Awaiting pay/];
const WIFI = [
  ACTIVE_JOB,
  'Wi-Fi',
  {'Network name': 'Whitfield Home', Password: 'maple-river-2291'},
];
const RATE_CARD = [
  ...PRICING,
  'Paste or import a rate card',
  {
    'Paste or type the rows':
      'Rate card 2027\nInstallation $48\nFiber build $1,250\nWall fish $25\nPhone line TBD',
  },
  'Review',
];
const STATEMENT = [
  ...OPEN_WEEK,
  /^Match a statement/,
  {
    'Paste or type the rows':
      'WO,Amount\n555001,3000.00\n555002,pending\nChargeback,-28.00',
  },
  'Review',
];

const createRestoreSteps = (filePath, expectedControl) => [
  ...SETTINGS,
  app => app.pickFile('Restore from a backup', filePath),
  app => app.getControl(expectedControl).waitFor(),
];

const SAMPLE_SCENES = {
  home: [],
  'pause-dialog': [/^Go to/],
  'end-shift-dialog': ['End shift'],
  'shift-recap': ['End shift', 'End shift'],
  'start-shift-dialog': [
    'End shift',
    'End shift',
    'Done',
    /^Go to/,
    'Pause it',
  ],
  'long-shift-sheet': [app => app.skipToNextDay(), 'End shift', 'End shift'],
  'completion-day-dialog': [app => app.skipToNextDay(), 'Complete job'],
  'forgotten-job-dialog': [app => app.skipToNextDay(), /^Go to/],
  'job-form': ['New job'],
  'job-form-invalid': ['New job', {Phone: '312 555 014'}, /^Save/],
  'job-saved-toast': ['New job', {Address: '418 Alder Court'}, /^Save/],
  'time-picker': ['New job', /^Scheduled:/],
  'discard-dialog': ['New job', {Address: '418'}, 'Close'],
  calculator: [ACTIVE_JOB, 'Pay', 'Add work', /^Extra outlet/],
  'job-equipment': [ACTIVE_JOB, /^Add Modem/, /^Add TV box/, /^Activate Modem/],
  'device-sheet': [ACTIVE_JOB, /^Add Modem/, /Add serial or MAC/],
  'job-wifi': WIFI,
  'wifi-code': [...WIFI, /^Scan to join/],
  'job-notes': [
    ACTIVE_JOB,
    'Notes',
    {'Add a note': 'Signal is good.'},
    'Save note',
  ],
  'note-sheet': [
    ACTIVE_JOB,
    'Notes',
    {'Add a note': 'Signal is good.'},
    'Save note',
    /^Signal is good/,
  ],
  'job-pay': [ACTIVE_JOB, 'Pay'],
  'adjustment-sheet': [ACTIVE_JOB, 'Pay', /^Adjustment/],
  'job-completed': [ACTIVE_JOB, 'Pay', /^Complete job/],
  'job-cancelled': [ACTIVE_JOB, 'Job menu', 'Cancel job', 'Cancel job'],
  'job-menu': [ACTIVE_JOB, 'Job menu'],
  'no-one-home-menu': [ACTIVE_JOB, 'Job menu', 'No one home'],
  'job-times-sheet': [ACTIVE_JOB, 'Job menu', 'Correct the times'],
  'delete-dialog': [ACTIVE_JOB, 'Job menu', 'Delete job'],
  'phone-number-sheet': [
    'New job',
    'Already done',
    {Address: '418 Alder Court'},
    /^Save/,
    'Send survey',
  ],
  history: ['History'],
  'history-no-results': ['History', {'Search jobs': 'zzz'}],
  'history-dates-menu': ['History', /^Dates/],
  'history-dates-sheet': ['History', /^Dates/, 'Choose dates…'],
  'summary-day': ['Summaries', 'Day'],
  'summary-week': ['Summaries'],
  'summary-month': ['Summaries', 'Month', 'Previous month'],
  'summary-year': ['Summaries', 'Year', 'Previous year'],
  'export-menu': ['Summaries', 'Export a spreadsheet'],
  expenses: ['Expenses'],
  'expense-form': ['Expenses', /^(Fuel|Supplies)/],
  more: ['More'],
  pricing: PRICING,
  'price-sheet': [...PRICING, /^Installation/],
  'rate-card-import': [...PRICING, 'Paste or import a rate card'],
  'rate-card-review': RATE_CARD,
  'rate-card-row-sheet': [...RATE_CARD, /^Phone line/],
  'equipment-catalog': ['More', /^Equipment catalog/],
  'equipment-sheet': ['More', /^Equipment catalog/, /^Modem/],
  shifts: ['More', /^Shifts/],
  'shift-sheet': ['More', /^Shifts/, /^Yesterday/],
  'pay-periods': PAY,
  'statement-awaiting': OPEN_WEEK,
  'statement-paid': [...OPEN_WEEK, 'Paid in full'],
  'statement-short': SHORT_WEEK,
  'payment-sheet': [...SHORT_WEEK, /^Deposit/],
  'deduction-sheet': [...SHORT_WEEK, /^Chargeback/],
  'deduction-job-sheet': [...SHORT_WEEK, /^Chargeback/, /^Job:/],
  'retainage-sheet': [...SHORT_WEEK, /^Retainage/],
  'underpayment-sheet': [...SHORT_WEEK, /Paid at the old rate/],
  'statement-dates-sheet': [
    ...SHORT_WEEK,
    'Statement menu',
    'Change the dates',
  ],
  'excess-sheet': [
    ...OPEN_WEEK,
    'Add payment',
    {'Amount received': '900000'},
    'Save',
    'Move it',
  ],
  'statement-import': [...OPEN_WEEK, /^Match a statement/],
  'statement-review': STATEMENT,
  'statement-row-sheet': [...STATEMENT, /pending/],
  taxes: TAXES,
  'taxes-vehicle': [...TAXES, /^Actual/],
  'set-aside-sheet': [...TAXES, 'Change 25%'],
  'mileage-rate-sheet': [...TAXES, 'Next year', 'Add rate'],
  settings: SETTINGS,
  'week-start-menu': [...SETTINGS, /^Week starts on/],
  'currency-sheet': [...SETTINGS, /^Currency symbol/],
  'template-form': [...SETTINGS, /^Survey message/],
  'backup-dialog': [...SETTINGS, /^Export a backup/],
  'restore-dialog': createRestoreSteps(
    'test/fixtures/backupVersion1.json',
    'Restore',
  ),
  'restore-refused-dialog': createRestoreSteps('README.md', 'OK'),
  'erase-sheet': [...SETTINGS, 'Erase all data'],
};

const EMPTY_SCENES = {
  'empty-home': [],
  'empty-job-form': ['New job'],
  'empty-calculator': ['New job', 'Custom'],
  'empty-job-equipment': [
    'New job',
    {'Base pay for Installation': '45', Address: '418 Alder Court'},
    /^Save/,
    'Equipment',
  ],
  'empty-history': ['History'],
  'empty-summary': ['Summaries'],
  'empty-expenses': ['Expenses'],
  'empty-pricing': PRICING,
  'empty-catalog': ['More', /^Equipment catalog/],
  'empty-shifts': ['More', /^Shifts/],
  'empty-pay-periods': PAY,
  'empty-taxes': TAXES,
};

const toScenes = (query, stepsByName) =>
  Object.entries(stepsByName).map(([name, steps]) => ({name, query, steps}));

export const SCENES = [
  ...toScenes('dataset=sample', SAMPLE_SCENES),
  ...toScenes('dataset=empty', EMPTY_SCENES),
  ...toScenes('dataset=sample&storage=failWrites', {
    'save-failed': ['Add expense', {Amount: '31.60'}, 'Save expense'],
  }),
  ...toScenes('dataset=sample&storage=failReads', {'load-error': []}),
];

export const openScene = async (app, {query, steps}) => {
  await app.openPreview(query);
  for (const step of steps) {
    if (typeof step === 'function') {
      await step(app);
    } else if (typeof step === 'string' || step instanceof RegExp) {
      await app.tapControls(step);
    } else {
      await app.fillFields(step);
    }
  }
  await app.waitForAnimations();
};
