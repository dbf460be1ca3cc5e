import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Picture} from '../../../components/art/Picture';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance} from '../../../components/motion/Motion';
import {COLORS, PINK} from '../../../config/theme';
import {useTimeout} from '../../hooks/useTimeout';
import {useCue, type Cue} from './useCue';

const COUNTDOWN_START = 3;
const COUNTDOWN_STEP_MS = 800;
export const COUNTDOWN_DURATION_MS = COUNTDOWN_START * COUNTDOWN_STEP_MS;
/** Also keeps a child's last taps off the end screen's buttons. */
const TIME_UP_DURATION_MS = 1600;

const COUNTDOWN_CUE: Cue = {
  lineId: 'gameReady',
  sounds: Array.from({length: COUNTDOWN_START}, (_, index) => ({
    percussion: 'accentTick',
    startMs: index * COUNTDOWN_STEP_MS,
  })),
};

function Rosette({children}: {children: ReactNode}) {
  const {scale} = useLayout();
  return (
    <View style={styles.scrim}>
      <Picture
        name="props/rosette"
        width={190 * scale}
        style={styles.rosette}
      />
      {children}
    </View>
  );
}

export function Countdown({onEnd}: {onEnd(): void}) {
  const {scale} = useLayout();
  const [count, setCount] = useState(COUNTDOWN_START);
  useCue(COUNTDOWN_CUE);
  useTimeout(COUNTDOWN_DURATION_MS, onEnd);
  useTimeout(
    count > 1 ? COUNTDOWN_STEP_MS : null,
    () => setCount(count - 1),
    count,
  );
  return (
    <Rosette>
      <Entrance key={count} preset="popIn">
        <AppText variant="display" size={110 * scale} color={PINK.dark}>
          {count}
        </AppText>
      </Entrance>
    </Rosette>
  );
}

export function TimeUp({onEnd}: {onEnd(): void}) {
  const {scale} = useLayout();
  useCue({lineId: 'gameTimeUp'});
  useTimeout(TIME_UP_DURATION_MS, onEnd);
  return (
    <Rosette>
      <Entrance preset="wiggle">
        <Icon name="clock" size={110 * scale} color={PINK.dark} />
      </Entrance>
    </Rosette>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.scrim,
  },
  rosette: {position: 'absolute'},
});
