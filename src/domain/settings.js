import {countDaysBetween} from './period';

const BACKUP_REMINDER_DAY_COUNT = 14;

export const APPEARANCE_LABELS = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

// The templates avoid "&", "+" and "%", which some Android messaging apps
// alter in a prefilled text.
export const DEFAULT_SETTINGS = {
  weekStart: 1,
  currency: '$',
  appearance: 'system',
  surveySmsEnabled: true,
  surveyTemplate:
    'Hi {customer}, thanks for having me on {date}. You will get a short survey about my visit soon. If anything is not right, please text me first and I will fix it.',
  wifiTemplate:
    'Here are your Wi-Fi details.\nNetwork: {ssid}\nPassword: {password}',
  setAsidePercent: 25,
  customMileageRates: [],
  standardMileageYears: [],
  lastBackupAt: null,
  firstChangeSinceBackupAt: null,
};

/**
 * Whether there are changes and no backup for 14 days, counted from the first
 * change if none.
 */
export const isBackupDue = ({lastBackupAt, firstChangeSinceBackupAt}, now) =>
  firstChangeSinceBackupAt !== null &&
  countDaysBetween(lastBackupAt ?? firstChangeSinceBackupAt, now) >=
    BACKUP_REMINDER_DAY_COUNT;
