import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {COLORS, PALETTES} from '../../config/theme';
import type {CharacterKey} from '../../domain/characters';
import {Backdrop} from './Backdrop';
import {Picture} from './Picture';
import {ScatteredPictures, type Placement} from './ScatteredPictures';
import {Sky} from './Sky';

/** The last colour repeats, so that the gradient ends near the horizon. */
const SKY_COLORS: Record<CharacterKey, readonly string[]> = {
  do: ['#BFE8FF', '#DAF2FF', '#F0FAFF', '#F0FAFF'],
  re: ['#FFE2B8', '#FFEDCF', '#FFF6E2', '#FFF6E2'],
  mi: ['#FFD9B8', '#FFE9C8', '#FFF7D6', '#FFF7D6'],
  fa: ['#BDEAFF', '#D7F4FA', '#EEFCF4', '#EEFCF4'],
  sol: ['#B2E9F5', '#D3F4F7', '#F0FDF8', '#F0FDF8'],
  la: ['#BFE0FF', '#D9EDFF', '#F0F8FF', '#F0F8FF'],
  si: ['#9A8FE6', '#C4B0EE', '#FBD9EE', '#FBD9EE'],
};

/** The strip of a ground picture that the keyboard covers, as a fraction of the picture's width. */
const FOREGROUND_HEIGHT_RATIO = 78 / 844;
/** Keeps the landmarks from competing with the staff. */
const PLAY_GROUND_OPACITY = 0.75;

const MOTIF_OPACITY = 0.45;
const MOTIFS: readonly Placement[] = [
  {x: 0.026, y: 0.26, width: 36, rotationDegrees: 18},
  {x: 0.03, y: 0.53, width: 26, rotationDegrees: -8},
  {x: 0.026, y: 0.78, width: 36, rotationDegrees: -16},
  {x: 0.972, y: 0.24, width: 26, rotationDegrees: -12},
  {x: 0.974, y: 0.48, width: 36, rotationDegrees: 16},
  {x: 0.97, y: 0.82, width: 34, rotationDegrees: 8},
];

interface SceneryProps {
  readonly characterKey: CharacterKey;
  /** `play` raises the horizon to just above `bottomInset`; `calm` is a pale wash with motifs. */
  readonly variant?: 'full' | 'play' | 'calm';
  /** The keyboard's height, for `play`. */
  readonly bottomInset?: number;
}

/** The background of a land, for a parent that fills the window. */
export const Scenery = memo(function SceneryView({
  characterKey,
  variant = 'full',
  bottomInset = 0,
}: SceneryProps) {
  const {width} = useWindowDimensions();

  if (variant === 'calm') {
    const {light} = PALETTES[characterKey];
    return (
      <Backdrop colors={[COLORS.white, light, light]}>
        <ScatteredPictures
          name={`scenery/${characterKey}Motif`}
          placements={MOTIFS}
          opacity={MOTIF_OPACITY}
        />
      </Backdrop>
    );
  }

  const playGroundStyle = {
    bottom: bottomInset - width * FOREGROUND_HEIGHT_RATIO,
    opacity: PLAY_GROUND_OPACITY,
  };
  return (
    <Backdrop colors={SKY_COLORS[characterKey]}>
      <Sky name={`scenery/${characterKey}Sky`} />
      <Picture
        name={`scenery/${characterKey}Ground`}
        width={width}
        style={[styles.ground, variant === 'play' && playGroundStyle]}
      />
    </Backdrop>
  );
});

const styles = StyleSheet.create({
  ground: {position: 'absolute', bottom: 0},
});
