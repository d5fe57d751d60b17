const light = {
  primary: '#1F69E2',
  'primary-tint': '#ECF3FF',
  accent: '#A26100',
  'accent-tint': '#FFF3E0',
  success: '#367C39',
  'success-tint': '#E8F5E8',
  danger: '#D81A0C',
  'danger-tint': '#FFEBEE',
  ink: '#11181C',
  muted: '#676E74',
  'on-fill': '#FFFFFF',
  outline: '#8F8F8F',
  page: '#F5F7FA',
  card: '#FFFFFF',
  inset: '#F8F9FA',
  divider: '#E5E5E5',
  scrim: '#00000099',
};
export type Palette = typeof light;

const dark: Palette = {
  primary: '#6397EB',
  'primary-tint': '#24313F',
  accent: '#FFB74D',
  'accent-tint': '#3E382A',
  success: '#66BB6A',
  'success-tint': '#28382E',
  danger: '#F16A67',
  'danger-tint': '#3B2A2A',
  ink: '#ECEDEE',
  muted: '#9CA2A6',
  'on-fill': '#151718',
  outline: '#757575',
  page: '#151718',
  card: '#1E2324',
  inset: '#151718',
  divider: '#303436',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };
