import type {IconName} from '../../components/art/Icon';
import {PALETTES, type Palette} from '../../config/theme';
import type {Hand} from '../../domain/music/piece';
import type {ChallengeMode} from '../../domain/play/resultActions';
import {BADGE_STYLES} from '../badgeStyles';

export type ModeButtonKind = 'hardPart' | ChallengeMode | Hand;

export const MODE_STYLES: Record<
  ModeButtonKind,
  {icon: IconName; palette: Palette}
> = {
  hardPart: {icon: 'target', palette: PALETTES.si},
  inTime: BADGE_STYLES.rhythm,
  reading: BADGE_STYLES.reading,
  left: {icon: 'leftHand', palette: PALETTES.re},
  right: {icon: 'rightHand', palette: PALETTES.re},
};
