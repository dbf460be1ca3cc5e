import type {IconName} from '../components/art/Icon';
import {PALETTES, type Palette} from '../config/theme';
import type {Badge} from '../domain/progress/pieceProgress';

/** A badge looks like the button of the mode that earns it. */
export const BADGE_STYLES: Record<Badge, {icon: IconName; palette: Palette}> = {
  rhythm: {icon: 'metronome', palette: PALETTES.sol},
  reading: {icon: 'eye', palette: PALETTES.la},
};
