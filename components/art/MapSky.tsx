import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Backdrop} from './Backdrop';
import {Picture} from './Picture';
import {Sky} from './Sky';

const SKY_COLORS = ['#D2C8FB', '#BFDCFF', '#BFE8FF', '#E6F8FA'];

/** The background of the land map. */
export const MapSky = memo(function MapSkyView() {
  const {width} = useWindowDimensions();
  return (
    <Backdrop colors={SKY_COLORS}>
      <Sky name="scenery/mapSky" />
      <Picture name="scenery/mapClouds" width={width} style={styles.clouds} />
    </Backdrop>
  );
});

const styles = StyleSheet.create({
  clouds: {position: 'absolute', bottom: 0},
});
