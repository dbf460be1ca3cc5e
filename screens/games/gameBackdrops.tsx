import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Backdrop} from '../../components/art/Backdrop';
import {Picture} from '../../components/art/Picture';
import {Sky} from '../../components/art/Sky';
import type {Layout} from '../../components/layout/layout';
import {useLayout} from '../../components/layout/LayoutContext';

const DAY_SKY_COLORS = ['#B5E3FF', '#DAF2FF', '#F0FAFF', '#F0FAFF'];
const NIGHT_SKY_COLORS = ['#2E2478', '#5B43A8', '#B874C4', '#F5A3B8'];
const GROUND_ASPECT_RATIO = 844 / 200;

/** Returns the height of the sea or the festival's stage. A tall window crops the picture's sides. */
export function getGroundHeight({width, height}: Layout): number {
  return Math.max(width / GROUND_ASPECT_RATIO, height * 0.3);
}

function Ground({name}: {name: 'games/sea' | 'games/festival'}) {
  const layout = useLayout();
  return (
    <Picture
      name={name}
      width={layout.width}
      height={getGroundHeight(layout)}
      resizeMode="cover"
      style={styles.ground}
    />
  );
}

export const GardenBackdrop = memo(function GardenBackdropView({
  bottomInset = 0,
}: {
  bottomInset?: number;
}) {
  const {width} = useLayout();
  return (
    <Backdrop colors={DAY_SKY_COLORS}>
      <Sky name="scenery/doSky" />
      <Picture
        name="games/garden"
        width={width}
        style={[styles.ground, {bottom: bottomInset}]}
      />
    </Backdrop>
  );
});

export const SeaBackdrop = memo(function SeaBackdropView() {
  return (
    <Backdrop colors={DAY_SKY_COLORS}>
      <Sky name="scenery/solSky" />
      <Ground name="games/sea" />
    </Backdrop>
  );
});

export const FestivalBackdrop = memo(function FestivalBackdropView() {
  const {width} = useLayout();
  return (
    <Backdrop colors={NIGHT_SKY_COLORS}>
      <Picture name="games/nightSky" width={width} style={styles.sky} />
      <Ground name="games/festival" />
    </Backdrop>
  );
});

const styles = StyleSheet.create({
  sky: {position: 'absolute', top: 0},
  ground: {position: 'absolute', bottom: 0},
});
