const brandColors = {
  primary: '#E41366',
  onPrimary: '#FFFFFF',
  accent: '#94FEEC',
  onAccent: '#342E37',
};

export const lightColors = {
  ...brandColors,
  primaryText: '#C20D55',
  primarySubtle: '#FDE7F0',
  accentSubtle: '#E3FFFA',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F5F5F5',
  track: '#D9D6DC',
  scrim: 'rgba(23, 20, 26, 0.6)',
  text: '#342E37',
  textSecondary: '#6F6875',
  border: '#E8E6EA',
  success: '#0B7A6B',
  warning: '#9A5B00',
  error: '#C62828',
};

export const darkColors = {
  ...brandColors,
  primaryText: '#FF7AAD',
  primarySubtle: '#3D1426',
  accentSubtle: '#16332F',
  background: '#17141A',
  surface: '#241F27',
  fill: '#342E37',
  track: '#4C4551',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  textSecondary: '#B4ACBA',
  border: '#3A343E',
  success: '#94FEEC',
  warning: '#FFC466',
  error: '#FF8A80',
};
