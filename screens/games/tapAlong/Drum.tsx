import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Picture} from '../../../components/art/Picture';
import {useTouchObserver} from '../../../components/useTouchObserver';
import {Bounce} from '../Bounce';
import {getActivationProps} from '../getActivationProps';

interface DrumProps {
  width: number;
  tapCount: number;
  onTap(): void;
}

/** Reports every finger on touch-down. A Pressable would miss a second hand while the first is down. */
export function Drum({width, tapCount, onTap}: DrumProps) {
  const {t} = useTranslation();
  const gesture = useTouchObserver('drum', {onDown: () => onTap()});
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={t('games.drum')}
        {...getActivationProps(onTap)}>
        <Bounce count={tapCount}>
          <Picture name="games/drum" width={width} />
        </Bounce>
      </View>
    </GestureDetector>
  );
}
