import {StyleSheet, useWindowDimensions} from 'react-native';
import {Picture, type PictureName} from './Picture';
import {ScatteredPictures, type Placement} from './ScatteredPictures';

/** A window narrower than this leaves a gap between the sky and ground pictures. */
const MIN_FILLED_ASPECT_RATIO = 1.25;
const GAP_CLOUD_OPACITY = 0.7;
const GAP_CLOUDS: readonly Placement[] = [
  {x: 0.9, y: 0.26, width: 130},
  {x: 0.08, y: 0.36, width: 160},
  {x: 0.62, y: 0.48, width: 90},
  {x: 0.96, y: 0.6, width: 150},
  {x: 0.24, y: 0.66, width: 110},
];

/** Hangs a picture from the top of the window, and adds clouds below it in a tall window. */
export function Sky({name}: {readonly name: PictureName}) {
  const {width, height} = useWindowDimensions();
  return (
    <>
      <Picture name={name} width={width} style={styles.sky} />
      {width / height < MIN_FILLED_ASPECT_RATIO && (
        <ScatteredPictures
          name="props/cloud"
          placements={GAP_CLOUDS}
          opacity={GAP_CLOUD_OPACITY}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sky: {position: 'absolute', top: 0},
});
