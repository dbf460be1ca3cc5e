import {Fragment, memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, PALETTES, RADII} from '../../config/theme';
import {
  getUncoveredSpan,
  type KeyRectangle,
} from '../../domain/music/keyboardGeometry';
import {getPitchCharacter, MIDDLE_C, spellKey} from '../../domain/music/pitch';
import {AppText} from '../AppText';
import type {NoteNames} from './useNoteNames';

interface KeyNamesProps {
  readonly keys: readonly KeyRectangle[];
  readonly noteNames: NoteNames;
  readonly opacity: number;
}

function getNameLayout({left, width, height}: KeyRectangle) {
  const fontSize = Math.min(width * 0.38, height * 0.17);
  return {
    fontSize,
    nameStyle: {left, width, top: height * 0.76 - fontSize * 0.7},
    barStyle: {
      left: left + width * 0.3,
      width: width * 0.4,
      top: height * 0.865,
      height: height * 0.042,
    },
  };
}

function getMiddleCDotStyle(keys: readonly KeyRectangle[], key: KeyRectangle) {
  const {left, width} = getUncoveredSpan(keys, key);
  const size = key.height * 0.07;
  return {
    left: left + (width - size) / 2,
    top: key.height * 0.1,
    width: size,
    height: size,
  };
}

/** The white keys' names and colour bars, and the dot on middle C, which never fades. */
export const KeyNames = memo(function KeyNamesView({
  keys,
  noteNames,
  opacity,
}: KeyNamesProps) {
  const middleC = keys.find(key => key.midi === MIDDLE_C);
  // The names are a seventh of Play's views, so they follow the screen's first render.
  const hasMounted = useDeferredValue(true, false);
  const namedKeys =
    hasMounted && opacity > 0 ? keys.filter(key => !key.isBlack) : [];
  return (
    <>
      {middleC && (
        <View
          style={[styles.pill, styles.dot, getMiddleCDotStyle(keys, middleC)]}
        />
      )}
      <View aria-hidden style={[styles.layer, {opacity}]}>
        {namedKeys.map(key => {
          const characterKey = getPitchCharacter(spellKey(key.midi));
          const {fontSize, nameStyle, barStyle} = getNameLayout(key);
          return (
            <Fragment key={key.midi}>
              <AppText
                variant="badge"
                size={fontSize}
                color={COLORS.textSecondary}
                align="center"
                style={[styles.name, nameStyle]}>
                {noteNames[characterKey]}
              </AppText>
              <View
                style={[
                  styles.pill,
                  barStyle,
                  {backgroundColor: PALETTES[characterKey].base},
                ]}
              />
            </Fragment>
          );
        })}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  name: {position: 'absolute'},
  pill: {position: 'absolute', borderRadius: RADII.pill},
  dot: {backgroundColor: COLORS.muted, pointerEvents: 'none'},
});
