import {memo, useLayoutEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {RADII} from '../../config/theme';
import {
  listKeyRectangles,
  type KeyRectangle,
} from '../../domain/music/keyboardGeometry';
import type {KeyHandlers} from '../../domain/music/keyboardPointers';
import type {KeyboardRange} from '../../domain/music/keyboardRange';
import {KeyboardTouchArea} from './KeyboardTouchArea';
import {getKeyLabel} from './keyLabel';
import {KeyNames} from './KeyNames';
import {PianoKey} from './PianoKey';
import {TargetKeyContent, TargetKeyFill, type KeyTarget} from './TargetKey';
import {useNoteNames} from './useNoteNames';
import {usePulseStyle} from './usePulseStyle';

/** Without either handler the keyboard is a picture. */
interface KeyboardProps extends Partial<KeyHandlers> {
  readonly range: KeyboardRange;
  readonly width: number;
  readonly height: number;
  readonly targets: readonly KeyTarget[];
  /** The next step's targets. Their marks wait invisibly, so that the press that lights them mounts none. */
  readonly upcomingTargets?: readonly KeyTarget[];
  readonly pressedKeys: readonly number[];
  /** The colour of the strip along the top edge. */
  readonly accentColor: string;
  /** Applies to the white keys' names and colour bars, not to the targets. */
  readonly labelOpacity?: number;
  /** The targets pulse when this changes. */
  readonly pulseCount?: number;
}

const STRIP_HEIGHT_RATIO = 0.04;

/** Returns handlers that keep their identity and call the latest props, so that no key re-renders for them. */
function useStableHandlers(props: Partial<KeyHandlers>) {
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  return useMemo(() => {
    const onKeyDown = (midi: number) => latestProps.current.onKeyDown?.(midi);
    const onKeyUp = (midi: number) => latestProps.current.onKeyUp?.(midi);
    const onActivate = (midi: number) => {
      onKeyDown(midi);
      onKeyUp(midi);
    };
    return {onKeyDown, onKeyUp, onActivate};
  }, []);
}

/** Returns the targets that lie on `keys`, from left to right, as plain props for memoised components. */
function locateTargets(
  targets: readonly KeyTarget[],
  keys: readonly KeyRectangle[],
  pressedKeys: readonly number[],
) {
  return keys.flatMap(rectangle => {
    const target = targets.find(({midi}) => midi === rectangle.midi);
    if (!target) {
      return [];
    }
    const {midi, alteration, finger, hand} = target;
    const isPressed = pressedKeys.includes(midi);
    return {midi, alteration, finger, hand, rectangle, isPressed};
  });
}

function getTargetId({midi, alteration, finger, hand}: KeyTarget): string {
  return [midi, alteration, finger, hand].join();
}

/** Piano keys that fill `width` by `height`. The gaps between them show the parent's background. */
export const Keyboard = memo(function KeyboardView({
  range: {lowestMidi, highestMidi},
  width,
  height,
  targets,
  upcomingTargets = [],
  pressedKeys,
  accentColor,
  labelOpacity = 1,
  pulseCount = 0,
  onKeyDown,
  onKeyUp,
}: KeyboardProps) {
  const {t} = useTranslation();
  const noteNames = useNoteNames();
  const handlers = useStableHandlers({onKeyDown, onKeyUp});
  const pulseStyle = usePulseStyle(pulseCount);
  const isInteractive = onKeyDown !== undefined || onKeyUp !== undefined;
  const keys = useMemo(
    () => listKeyRectangles({lowestMidi, highestMidi}, width, height),
    [lowestMidi, highestMidi, width, height],
  );
  const labelledKeys = useMemo(
    () =>
      keys.map(rectangle => ({
        rectangle,
        label: getKeyLabel(rectangle.midi, t),
      })),
    [keys, t],
  );
  const targetKeys = locateTargets(targets, keys, pressedKeys);
  const markedKeys = new Map(
    [...locateTargets(upcomingTargets, keys, []), ...targetKeys].map(target => [
      getTargetId(target),
      target,
    ]),
  );

  const renderKeys = (isBlack: boolean) =>
    labelledKeys
      .filter(({rectangle}) => rectangle.isBlack === isBlack)
      .map(({rectangle, label}) => (
        <PianoKey
          key={rectangle.midi}
          rectangle={rectangle}
          label={label}
          isTarget={targetKeys.some(({midi}) => midi === rectangle.midi)}
          isPressed={pressedKeys.includes(rectangle.midi)}
          onActivate={isInteractive ? handlers.onActivate : undefined}
        />
      ));
  // Keyed by index: updating a target's views costs less than mounting new ones on every step.
  const renderFills = (isBlack: boolean) => {
    const fills = targetKeys
      .filter(({rectangle}) => rectangle.isBlack === isBlack)
      .map((target, index) => <TargetKeyFill key={index} {...target} />);
    return (
      fills.length > 0 && (
        <Animated.View
          testID="target-keys"
          style={[styles.overlay, pulseStyle]}>
          {fills}
        </Animated.View>
      )
    );
  };

  const layers = (
    <>
      {renderKeys(false)}
      <KeyNames keys={keys} noteNames={noteNames} opacity={labelOpacity} />
      {renderFills(false)}
      {renderKeys(true)}
      {renderFills(true)}
      <View
        style={[
          styles.strip,
          {height: height * STRIP_HEIGHT_RATIO, backgroundColor: accentColor},
        ]}
      />
      <View aria-hidden style={styles.overlay}>
        {[...markedKeys].map(([targetId, target]) => (
          <TargetKeyContent
            key={targetId}
            {...target}
            isVisible={targetKeys.includes(target)}
            keys={keys}
            noteNames={noteNames}
          />
        ))}
      </View>
    </>
  );
  return (
    <View style={{width, height}}>
      {isInteractive ? (
        <KeyboardTouchArea keys={keys} handlers={handlers}>
          {layers}
        </KeyboardTouchArea>
      ) : (
        layers
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  strip: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
