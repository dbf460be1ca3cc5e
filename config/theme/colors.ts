import type {CharacterKey} from '../../domain/characters';

export interface Palette {
  /** Fill. Text on it is `COLORS.textOnNote`, never white. */
  readonly base: string;
  readonly light: string;
  /** Contours and shading. */
  readonly edge: string;
  /** Carries white text of 19 pt bold or larger (contrast 3:1). */
  readonly strong: string;
  /** Carries white text of any size, and is text on white or `light` (contrast 4.5:1). */
  readonly dark: string;
}

// prettier-ignore
export const PALETTES = {
  pink: {base: '#FF6B9A', light: '#FFE3EC', edge: '#C2255C', strong: '#F6508A', dark: '#C2255C'},
  do: {base: '#FF6B6B', light: '#FFE3E0', edge: '#E5484F', strong: '#EE4F57', dark: '#C92A36'},
  re: {base: '#FF9F43', light: '#FFEBD2', edge: '#EE7D22', strong: '#F5650A', dark: '#B45309'},
  mi: {base: '#FFD43B', light: '#FFF5C7', edge: '#F2B01E', strong: '#C48500', dark: '#8F6400'},
  fa: {base: '#51CF66', light: '#DCF7DC', edge: '#33AE54', strong: '#2AA04A', dark: '#1F7F3A'},
  sol: {base: '#4ECDC4', light: '#D5F6F2', edge: '#2BAEA9', strong: '#0F9F96', dark: '#0B7A75'},
  la: {base: '#4DABF7', light: '#DBEEFF', edge: '#318CE0', strong: '#2B8BE6', dark: '#1868B8'},
  si: {base: '#BA68C8', light: '#F4E1F8', edge: '#9A4BB0', strong: '#A650BE', dark: '#83359A'},
} as const satisfies Record<CharacterKey | 'pink', Palette>;

export const PINK = PALETTES.pink;
export const TEAL = PALETTES.sol;

export const COLORS = {
  white: '#FFFFFF',
  background: '#F8F9FA',
  border: '#E2E8F0',
  disabledFill: '#EDF2F7',
  disabledEdge: '#CBD5E0',
  textPrimary: '#2D3748',
  textSecondary: '#5A677D',
  textOnNote: '#1A202C',
  /** Icons and staff lines only: its contrast is 4.0:1. */
  muted: '#718096',
  piano: '#35284A',
  success: '#1F9244',
  tealShade: '#07524F',
  redShade: '#8E1A24',
  amber: '#FFB74D',
  star: '#FFCB2E',
  starOutline: '#C77700',
  headerButton: '#35002A24',
  headerButtonRing: '#FFFFFF80',
  scrim: '#35284A99',
} as const;

/** The edge of a card that stands on a land's scenery: a tint between its `light` and `base`. */
export const CARD_EDGE_COLORS: Record<CharacterKey, string> = {
  do: '#F7B4B0',
  re: '#EDCB9C',
  mi: '#EDD283',
  fa: '#A3DDAD',
  sol: '#9ADDD7',
  la: '#A9D1F2',
  si: '#D6AFE0',
};
