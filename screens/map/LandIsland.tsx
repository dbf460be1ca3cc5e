import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Picture} from '../../components/art/Picture';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {Entrance, Loop} from '../../components/motion/Motion';
import {NumberBadge} from '../../components/NumberBadge';
import {COLORS, PALETTES} from '../../config/theme';
import type {Land} from '../../domain/course';
import type {MapPoint} from './mapLayout';

export type LandStatus = 'current' | 'complete' | 'locked' | 'paidLocked';

/** The path meets an island this far below its top, as a fraction of its width. */
const ANCHOR_RATIO = 0.64;
const CURRENT_ISLAND_SCALE = 1.14;

interface LandIslandProps {
  land: Land;
  status: LandStatus;
  anchor: MapPoint;
  islandWidth: number;
  onPress(): void;
}

function StatusMark({
  status,
  size,
}: {
  status: Exclude<LandStatus, 'current'>;
  size: number;
}) {
  const {scale} = useLayout();
  if (status === 'paidLocked') {
    return <Picture name="props/paidLock" height={size * 1.25} />;
  }
  const isComplete = status === 'complete';
  return (
    <IconWell
      icon={isComplete ? 'check' : 'lock'}
      size={size / scale}
      color={COLORS.white}
      backgroundColor={isComplete ? COLORS.success : COLORS.textSecondary}
      style={styles.markRing}
    />
  );
}

export function LandIsland({
  land,
  status,
  anchor,
  islandWidth,
  onPress,
}: LandIslandProps) {
  const {t} = useTranslation();
  const [pressCount, setPressCount] = useState(0);
  const width =
    status === 'current' ? islandWidth * CURRENT_ISLAND_SCALE : islandWidth;

  function handlePress() {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`map.land.${status}`, {title: t(land.titleKey)})}
      onPress={handlePress}
      style={({pressed}) => [
        styles.island,
        {left: anchor.x - width / 2, top: anchor.y - width * ANCHOR_RATIO},
        pressed && styles.pressed,
      ]}>
      <Loop preset="float" delayMs={land.id * 400}>
        <Picture name={`lands/${land.characterKey}`} width={width} />
      </Loop>
      {status !== 'current' && (
        <View
          style={[
            styles.marks,
            {
              bottom: width * 0.1,
              paddingLeft: width * 0.11,
              paddingRight: width * 0.08,
            },
          ]}>
          <NumberBadge
            value={land.id}
            diameter={width * 0.19}
            color={PALETTES[land.characterKey].base}
            textColor={COLORS.textOnNote}
          />
          <Entrance
            key={pressCount}
            preset={pressCount > 0 ? 'wiggle' : 'fadeIn'}>
            <StatusMark status={status} size={width * 0.25} />
          </Entrance>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  island: {position: 'absolute'},
  pressed: {transform: [{scale: 0.96}]},
  marks: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  markRing: {borderWidth: 2, borderColor: COLORS.white},
});
