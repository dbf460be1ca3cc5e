import {memo} from 'react';
import {View} from 'react-native';
import type {TheoryImageKey} from '../../content/theory';
import {CANVAS_HEIGHT, CANVAS_WIDTH, ScaleContext} from './parts/canvas';
import {THEORY_PICTURES} from './pictures';

export const THEORY_PICTURE_ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;

interface TheoryPictureProps {
  readonly imageKey: TheoryImageKey;
  readonly width: number;
}

/** Hidden from screen readers: the page's title and narration carry the same idea. */
export const TheoryPicture = memo(function TheoryPictureView({
  imageKey,
  width,
}: TheoryPictureProps) {
  return (
    <View
      key={imageKey}
      testID={imageKey}
      style={{width, height: width / THEORY_PICTURE_ASPECT_RATIO}}>
      <ScaleContext value={width / CANVAS_WIDTH}>
        {THEORY_PICTURES[imageKey]}
      </ScaleContext>
    </View>
  );
});
