import {memo} from 'react';
import {
  Image,
  type ImageResizeMode,
  type ImageStyle,
  type StyleProp,
} from 'react-native';
import {PICTURES, type PictureName} from '../../assets/images';

export type {PictureName};

interface PictureProps {
  readonly name: PictureName;
  readonly width?: number;
  readonly height?: number;
  readonly style?: StyleProp<ImageStyle>;
  readonly resizeMode?: ImageResizeMode;
}

function calculateSize(
  aspectRatio: number,
  width?: number,
  height?: number,
): ImageStyle {
  if (width !== undefined) {
    return {width, height: height ?? width / aspectRatio};
  }
  if (height !== undefined) {
    return {width: height * aspectRatio, height};
  }
  // Overrides the pixel size that Image takes from a bundled file.
  return {width: '100%', height: '100%'};
}

/** A decorative illustration from art/. Without `width` and `height` it fills its parent. */
export const Picture = memo(function PictureView({
  name,
  width,
  height,
  style,
  resizeMode = 'contain',
}: PictureProps) {
  const {source, aspectRatio} = PICTURES[name];
  return (
    <Image
      source={source}
      resizeMode={resizeMode}
      fadeDuration={0}
      aria-hidden
      accessibilityIgnoresInvertColors
      testID={name}
      style={[calculateSize(aspectRatio, width, height), style]}
    />
  );
});
