import {useDeferredValue} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Picture, type PictureName} from './Picture';

export interface Placement {
  /** Centre and top edge, as fractions of the window's width and height. */
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly rotationDegrees?: number;
}

interface ScatteredPicturesProps {
  readonly name: PictureName;
  readonly placements: readonly Placement[];
  readonly opacity: number;
}

/** Repeats one picture across a background that fills the window. */
export function ScatteredPictures({
  name,
  placements,
  opacity,
}: ScatteredPicturesProps) {
  const windowSize = useWindowDimensions();
  // Faint decoration can follow the screen's first render.
  const hasMounted = useDeferredValue(true, false);
  if (!hasMounted) {
    return null;
  }
  return placements.map(({x, y, width, rotationDegrees = 0}, index) => (
    <Picture
      key={index}
      name={name}
      width={width}
      style={[
        styles.picture,
        {
          left: x * windowSize.width - width / 2,
          top: y * windowSize.height,
          opacity,
          transform: [{rotate: `${rotationDegrees}deg`}],
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  picture: {position: 'absolute'},
});
