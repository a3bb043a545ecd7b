const FIXED_COLORS = {
  header: '#10375C',
  headerFill: '#2D4F70',
  headerBorder: '#6A849E',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3D3E6',
  accent: '#F2A154',
  onAccent: '#10375C',
  tabIndicator: '#F97316',
  successSolid: '#15803D',
  dangerSolid: '#DC2626',
  onSolid: '#FFFFFF',
  toastSuccess: '#4ADE80',
  toastDanger: '#FCA5A5',
  qrForeground: '#0F172A',
  qrBackground: '#FFFFFF',
  shadow: 'rgba(15, 23, 42, 0.24)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#10375C',
  onPrimary: '#FFFFFF',
  background: '#F7F9FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F7',
  border: '#E2E8F0',
  controlBorder: '#8291A6',
  text: '#10375C',
  textMuted: '#5B6B82',
  link: '#B45309',
  success: '#15803D',
  successFill: '#DCFCE7',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  warning: '#9A3412',
  warningFill: '#FFEDD5',
  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  toast: '#0F172A',
  scrim: 'rgba(15, 23, 42, 0.56)',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: '#DBEAFE',
  onPrimary: '#10375C',
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#334155',
  border: '#334155',
  controlBorder: '#8291A6',
  text: '#F8FAFC',
  textMuted: '#A9B6C8',
  link: '#F2A154',
  success: '#4ADE80',
  successFill: '#14392A',
  danger: '#FCA5A5',
  dangerFill: '#4A1F26',
  warning: '#FDBA74',
  warningFill: '#45301C',
  info: '#93C5FD',
  infoFill: '#1E3560',
  toast: '#334155',
  scrim: 'rgba(2, 6, 23, 0.72)',
};

/** The text and fill color tokens of badges, banners and icon tiles. */
export const TONES = {
  muted: {color: 'textMuted', fill: 'surfaceMuted'},
  success: {color: 'success', fill: 'successFill'},
  danger: {color: 'danger', fill: 'dangerFill'},
  warning: {color: 'warning', fill: 'warningFill'},
  info: {color: 'info', fill: 'infoFill'},
};

export const getProfitColor = profitCents => {
  if (profitCents === 0) {
    return 'text';
  }
  return profitCents > 0 ? 'success' : 'danger';
};
