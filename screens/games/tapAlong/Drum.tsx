import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, useManualGesture} from 'react-native-gesture-handler';
import {Picture} from '../../../components/art/Picture';
import {Bounce} from '../Bounce';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface DrumProps {
  width: number;
  tapCount: number;
  onTap(): void;
}

/** Reports every finger on touch-down. A Pressable would miss a second hand while the first is down. */
export function Drum({width, tapCount, onTap}: DrumProps) {
  const {t} = useTranslation();
  const gesture = useManualGesture({
    testID: 'drum',
    disableReanimated: true,
    onTouchesDown: () => onTap(),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={t('games.drum')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onTap()}
        onAccessibilityTap={() => onTap()}>
        <Bounce count={tapCount}>
          <Picture name="games/drum" width={width} />
        </Bounce>
      </View>
    </GestureDetector>
  );
}
