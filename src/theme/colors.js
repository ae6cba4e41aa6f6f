// Colours by role. Each text colour has a contrast of at least 4.5:1 on the fills it is used with.

export const lightColors = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  border: '#E0E0E0',
  track: '#EEF0EE',
  switchTrack: '#8A948D',
  text: '#1A1A1A',
  muted: '#5F6B63',

  primary: '#247447',
  onPrimary: '#FFFFFF',
  accent: '#247447',

  headerStart: '#247447',
  headerEnd: '#0B4D33',
  headerLabel: '#E3F1E8',
  headerHighlight: '#F6E7BA',
  headerProgress: '#E8C879',
  headerControl: 'rgba(255, 255, 255, 0.1)',
  headerRule: 'rgba(255, 255, 255, 0.28)',

  tintLight: '#E8F3ED',
  tintMedium: '#D2E9DC',
  tintStrong: '#B3DAC4',
  onTint: '#0B4D33',

  warning: '#8A5A0B',
  warningFill: '#FBEFD5',
  highlight: '#FCEABB',
  info: '#2A62A3',
  infoFill: '#E4EEF9',
  danger: '#C62828',
  dangerFill: '#FCEBEA',
  dangerButton: '#C62828',
  holiday: '#A81E1E',
  saturday: '#22548F',

  chartGreen: '#4FA06F',
  gold: '#B8924A',
  statementPage: '#FBF8F1',
  statementRule: '#E7E1D3',

  inverse: '#1E2823',
  onInverse: '#FFFFFF',
  inverseAccent: '#6FC593',
  inverseAction: '#E8C879',
  backdrop: 'rgba(15, 23, 42, 0.52)',
};

export const darkColors = {
  ...lightColors,

  page: '#121212',
  surface: '#1E1E1E',
  border: '#333333',
  track: '#2C2C2C',
  switchTrack: '#6B6B6B',
  text: '#F5F5F5',
  muted: '#B0B0B0',

  accent: '#6FC593',

  headerStart: '#0F4D32',
  headerEnd: '#082B1D',

  tintLight: '#1C2C23',
  tintMedium: '#1E3D2B',
  tintStrong: '#215236',
  onTint: '#CDEEDA',

  warning: '#E8C879',
  warningFill: '#3A2F16',
  highlight: '#4D3D16',
  info: '#8FBCF2',
  infoFill: '#1B2B40',
  danger: '#FF8A80',
  dangerFill: '#3B1E1C',
  holiday: '#FFA39B',
  saturday: '#9CC4F4',

  statementPage: '#1A1813',
  statementRule: '#3A3426',

  inverse: '#F5F5F5',
  onInverse: '#1A1A1A',
  inverseAccent: '#247447',
  inverseAction: '#8A5A0B',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};
