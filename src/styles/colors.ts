interface TintColors {
  soft: string;
  ink: string;
}

const tint = (soft: string, ink: string): TintColors => ({ soft, ink });

export const lightColors = {
  ground: '#F5FAFA',
  sunken: '#E6ECEC',
  card: '#FFFFFF',
  line: '#DCE6E6',
  outline: '#7C8F91',
  ink: '#15292B',
  muted: '#506466',
  neutral: '#E6ECEC',
  brand: '#23A2A4',
  band: '#0E7476',
  bandDeep: '#0A5558',
  onBand: '#FFFFFF',
  onBandMuted: '#DDF3F2',
  primary: '#0E7476',
  onPrimary: '#FFFFFF',
  primarySoft: '#DFF2F1',
  primaryInk: '#0B6466',
  accent: '#F6AE6B',
  onAccent: '#3A1E05',
  accentSoft: '#FEF0DF',
  accentInk: '#86450C',
  dangerSoft: '#FCE9E6',
  danger: '#B3302A',
  thumb: '#FFFFFF',
  onThumb: '#0B6466',
  scrim: '#050A0E99',
  shadow: '#0A55580D',
  callGround: '#050A0E',
  callEnd: '#CC3A31',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  ground: '#0C1517',
  sunken: '#080F11',
  card: '#182527',
  line: '#2A3B3D',
  outline: '#6F8587',
  ink: '#EDF5F4',
  muted: '#A6B9BA',
  neutral: '#2A3B3D',
  band: '#0F3F42',
  bandDeep: '#092C2E',
  onBandMuted: '#B9DEDD',
  primary: '#5CCBCB',
  onPrimary: '#05292B',
  primarySoft: '#143A3C',
  primaryInk: '#7FDAD8',
  accentSoft: '#382814',
  accentInk: '#F9C896',
  dangerSoft: '#3F1D1B',
  danger: '#FFA199',
  thumb: '#5CCBCB',
  onThumb: '#05292B',
};

const statusTints = (colors: Colors) => ({
  primary: tint(colors.primarySoft, colors.primaryInk),
  accent: tint(colors.accentSoft, colors.accentInk),
  danger: tint(colors.dangerSoft, colors.danger),
  neutral: tint(colors.neutral, colors.muted),
  plain: tint(colors.card, colors.ink),
});

export const lightTints = {
  ...statusTints(lightColors),
  success: tint('#EAF2DF', '#42611F'),
  gynecology: tint('#F1E9F5', '#643A7A'),
  mental_health: tint('#E6ECFA', '#344F96'),
  healthy_living: tint('#EAF2DF', '#42611F'),
  coral: tint('#FBE7DF', '#963A22'),
  violet: tint('#EAE9FA', '#4A459A'),
  gold: tint('#FAF1D2', '#6E5400'),
  sky: tint('#DEF0F7', '#175C78'),
  rose: tint('#F6E6EC', '#862F57'),
};

/** A soft ground with the ink that reads on it. Each care category is one. */
export type Tint = keyof typeof lightTints;

export const darkTints: Record<Tint, TintColors> = {
  ...statusTints(darkColors),
  success: tint('#222F1B', '#BFDB9A'),
  gynecology: tint('#2F2439', '#D9BDEA'),
  mental_health: tint('#1E2940', '#B4C7F5'),
  healthy_living: tint('#222F1B', '#BFDB9A'),
  coral: tint('#3A231C', '#F5B7A3'),
  violet: tint('#262643', '#C4C1F7'),
  gold: tint('#332B12', '#EBD384'),
  sky: tint('#152E39', '#9FD5EB'),
  rose: tint('#37202B', '#F0B4CE'),
};
