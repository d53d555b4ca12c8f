import type {Color} from '@deckbuilder/core/cards/card';

const light = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  /** Inputs, tracks and placeholders on a surface. */
  well: '#F0F0F0',
  border: '#E0E0E0',
  text: '#333333',
  muted: '#666666',
  /** Decoration only: too faint for text. */
  faint: '#999999',
  accent: '#1565C0',
  accentWash: '#E3F2FD',
  /** Text and icons on any strong fill: accent, money, danger or warning. */
  onAccent: '#FFFFFF',
  money: '#2B7530',
  moneyWash: '#E8F5E9',
  danger: '#C62828',
  dangerWash: '#FDECEA',
  warning: '#9A5200',
  warningWash: '#FFF3E0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Apple allows its sign-in button only in black or white. */
  apple: '#000000',
  onApple: '#FFFFFF',
};
export type Palette = typeof light;

const dark: Palette = {
  page: '#121212',
  surface: '#1E1E1E',
  well: '#2C2C2C',
  border: '#383838',
  text: '#F5F5F5',
  muted: '#BBBBBB',
  faint: '#888888',
  accent: '#42A5F5',
  accentWash: '#12293D',
  onAccent: '#101418',
  money: '#66BB6A',
  moneyWash: '#172B19',
  danger: '#FF7B72',
  dangerWash: '#3A1A18',
  warning: '#FFB74D',
  warningWash: '#35260F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  apple: '#FFFFFF',
  onApple: '#000000',
};

export const PALETTES = {light, dark};
export type Scheme = keyof typeof PALETTES;

/** A meaning that has a strong colour and a wash behind it. */
export type Tone = 'accent' | 'money' | 'danger' | 'warning';

export const GOLD = '#FFD700';
export const MEDALS = [GOLD, '#C0C0C0', '#DDA15E'];

/** The scanner's colours, the same in both schemes. */
export const CAMERA = {
  backdrop: '#000000',
  plate: 'rgba(0, 0, 0, 0.8)',
  searching: GOLD,
  reading: '#FFA000',
  found: '#66BB6A',
};

export const MANA_FILLS: Record<Color | 'C', string> = {
  W: '#F8E7B9',
  U: '#8FBCE6',
  B: '#A39D9B',
  R: '#EA9A8C',
  G: '#9CC7A4',
  C: '#E5E5E5',
};
export const RARITY_FILLS = {
  common: '#E0E0E0',
  uncommon: '#A7C0CD',
  rare: '#FFC107',
  mythic: '#FF8A65',
  special: '#CE93D8',
  bonus: '#CE93D8',
};
export const MULTICOLOR_FILL = '#E3C565';
/** The mana curve's bars, from 0 to 7+. Each shows against a surface in both schemes. */
export const CURVE_FILLS = [
  '#7FC17C',
  '#6FB96B',
  '#5FB15A',
  '#50A64C',
  '#429A3F',
  '#3A9037',
  '#32862F',
  '#2A7C27',
];
/** One for each seat of the life counter. */
export const SEAT_FILLS = [
  '#90CAF9',
  '#EF9A9A',
  '#A5D6A7',
  '#FFE082',
  '#CE93D8',
  '#80DEEA',
  '#FFAB91',
  '#B0BEC5',
];
/** Text on gold, a mana fill or a seat's fill, in both schemes. */
export const INK = '#1A1A1A';

export const TOUCH_TARGET = 44;
