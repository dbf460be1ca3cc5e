import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {GuideCharacter} from '../../components/GuideCharacter';
import {useLayout} from '../../components/layout/LayoutContext';
import {NumberBadge} from '../../components/NumberBadge';
import {Pill} from '../../components/Pill';
import {COLORS, PALETTES, SPACING} from '../../config/theme';
import type {Land} from '../../domain/course';
import {clamp} from '../../domain/statistics';
import type {MapPoint} from './mapLayout';

const BUTTON_SIZE = 66;
/** How far the pointing hand reaches past the button. */
const HAND_OVERHANG = 28;
const NAME_AREA_WIDTH = 190;

interface GuideMarkerProps {
  land: Land;
  anchor: MapPoint;
  islandWidth: number;
  onHearAgain(): void;
  /** Absent when the land is complete. */
  onPlay?: () => void;
}

/** Shows where the child is: the land's character, its name and the way in. */
export function GuideMarker({
  land,
  anchor,
  islandWidth,
  onHearAgain,
  onPlay,
}: GuideMarkerProps) {
  const {t} = useTranslation();
  const {width, scale} = useLayout();
  const title = t(land.titleKey);
  const characterSize = islandWidth * 0.66;
  const nameWidth = NAME_AREA_WIDTH * scale;
  const nameLeft = clamp(
    anchor.x - nameWidth / 2 - islandWidth * 0.08,
    0,
    width - nameWidth,
  );
  return (
    <>
      <GuideCharacter
        characterKey={land.characterKey}
        size={characterSize}
        pose="wave"
        onPress={onHearAgain}
        style={[
          styles.item,
          {
            left: Math.max(0, anchor.x - islandWidth * 0.7),
            top: anchor.y - characterSize * 0.86,
          },
        ]}
      />
      {onPlay && (
        <>
          <View
            style={[
              styles.name,
              {
                left: nameLeft,
                top: anchor.y + islandWidth * 0.19,
                width: nameWidth,
              },
            ]}>
            <Pill edgeColor={COLORS.disabledEdge} style={styles.namePill}>
              <NumberBadge
                value={land.id}
                diameter={25 * scale}
                color={PALETTES[land.characterKey].base}
                textColor={COLORS.textOnNote}
              />
              <AppText variant="badge">{title}</AppText>
            </Pill>
          </View>
          <PrimaryButton
            icon="play"
            size={BUTTON_SIZE}
            label={t('map.playLand', {title})}
            onPress={onPlay}
            style={[
              styles.item,
              {
                left: Math.min(
                  anchor.x + islandWidth * 0.2,
                  width - (BUTTON_SIZE + HAND_OVERHANG) * scale,
                ),
                top: anchor.y + islandWidth * 0.14 - BUTTON_SIZE * scale,
              },
            ]}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {position: 'absolute'},
  name: {position: 'absolute', alignItems: 'center', pointerEvents: 'none'},
  namePill: {paddingLeft: SPACING.xs, paddingVertical: 2},
});
