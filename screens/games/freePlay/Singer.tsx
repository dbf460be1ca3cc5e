import {memo, useEffect, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {Icon} from '../../../components/art/Icon';
import {Entrance} from '../../../components/motion/Motion';
import {useNoteNames} from '../../../components/music/useNoteNames';
import {COLORS, PALETTES, RADII} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import {
  getCharacterMidi,
  getPitchCharacter,
  spellKey,
} from '../../../domain/music/pitch';
import {useServices} from '../../../services/ServicesContext';
import {useTimeout} from '../../hooks/useTimeout';
import type {PressedKeysStore} from '../../input/useNoteInput';
import {Bounce} from '../Bounce';
import {getActivationProps} from '../getActivationProps';

const SINGING_DURATION_MS = 900;
/** The picture has transparent margins, so it is wider than its cell. */
const PICTURE_WIDTH_RATIO = 1.36;

interface SingerProps {
  characterKey: CharacterKey;
  width: number;
  pressedKeys: PressedKeysStore;
}

/** Sings when its note is played in any octave, and plays that note when tapped. */
export const Singer = memo(function SingerView({
  characterKey,
  width,
  pressedKeys,
}: SingerProps) {
  const {t} = useTranslation();
  const {screen} = useServices().inputs;
  const noteNames = useNoteNames();
  const [noteCount, setNoteCount] = useState(0);
  const [sungMidi, setSungMidi] = useState<number | null>(null);
  useTimeout(
    sungMidi === null ? null : SINGING_DURATION_MS,
    () => setSungMidi(null),
    noteCount,
  );
  useEffect(
    () =>
      pressedKeys.subscribe((keys, previousKeys) => {
        const midi = keys.find(key => !previousKeys.includes(key));
        if (
          midi !== undefined &&
          getPitchCharacter(spellKey(midi)) === characterKey
        ) {
          setNoteCount(count => count + 1);
          setSungMidi(midi);
        }
      }),
    [characterKey, pressedKeys],
  );
  const size = width * PICTURE_WIDTH_RATIO;
  const ownMidi = getCharacterMidi(characterKey);
  const isSinging = sungMidi !== null;

  return (
    <Pressable
      role="button"
      aria-label={t(`common.characters.${characterKey}`)}
      aria-selected={isSinging}
      onPressIn={() => screen.pressKey(ownMidi)}
      onPressOut={() => screen.releaseKey(ownMidi)}
      {...getActivationProps(() => {
        screen.pressKey(ownMidi);
        screen.releaseKey(ownMidi);
      })}
      style={[styles.cell, {width}]}>
      <Bounce count={noteCount} style={styles.picture}>
        <View style={isSinging && styles.hidden}>
          <Character characterKey={characterKey} pose="idle" size={size} />
        </View>
        <View style={[styles.layer, !isSinging && styles.hidden]}>
          <Character characterKey={characterKey} pose="sing" size={size} />
        </View>
      </Bounce>
      {isSinging && (
        <Entrance
          key={noteCount}
          preset="rise"
          style={[
            styles.layer,
            styles.bubble,
            {
              bottom: size * 0.94,
              width: width * 0.86,
              height: width * 0.5,
              backgroundColor: PALETTES[characterKey].base,
            },
          ]}>
          <Icon
            name="noteSingle"
            size={width * 0.26}
            color={COLORS.textOnNote}
          />
          {spellKey(sungMidi).alteration === 0 && (
            <AppText
              variant="number"
              size={width * 0.25}
              color={COLORS.textOnNote}>
              {noteNames[characterKey]}
            </AppText>
          )}
        </Entrance>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {alignItems: 'center'},
  picture: {pointerEvents: 'none'},
  layer: {position: 'absolute'},
  hidden: {opacity: 0},
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.white,
    pointerEvents: 'none',
  },
});
