import {act, fireEvent, screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {pickInteger, pickItem, type RandomSource} from '../../domain/random';
import {
  advanceTime,
  getGateAnswer,
  pressBack,
  setLifecycle,
} from '../appDriver';
import type {TestDevice} from '../testDevice';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'link', 'tab'];
const KEY_LABEL = /^[A-G]( sharp| flat)? \d$/;
/** From a double tap to a child who has walked away. */
const WAIT_CHOICES_MS = [30, 400, 400, 400, 1200];

export interface VisibleScreen {
  readonly controls: ReactTestInstance[];
  readonly headings: string[];
  readonly textInputs: ReactTestInstance[];
}

export function getLabel({props}: ReactTestInstance): string {
  return props.accessibilityLabel ?? props['aria-label'] ?? '';
}

/** Lists what is on top in one pass; the library's role queries are too slow for thousands of steps. */
export function readScreen(): VisibleScreen {
  const visible: VisibleScreen = {controls: [], headings: [], textInputs: []};
  function visitNode(node: ReactTestInstance | string) {
    if (typeof node === 'string' || node.props['aria-hidden']) {
      return;
    }
    const hostType: unknown = node.type;
    if (hostType === 'TextInput') {
      visible.textInputs.push(node);
    } else if (typeof hostType === 'string' && node.props.role === 'heading') {
      visible.headings.push(String(node.props.children));
    } else if (
      typeof hostType === 'string' &&
      CONTROL_ROLES.includes(node.props.role)
    ) {
      visible.controls.push(node);
    }
    node.children.forEach(visitNode);
  }
  visitNode(screen.root);
  return visible;
}

/** Acts as a child who cannot be predicted, on a device that comes and goes. */
export function createRandomWalker(device: TestDevice, random: RandomSource) {
  let correctGateAnswerCount = 0;
  let pianoCount = 0;

  async function tapControl(
    controls: ReactTestInstance[],
    {headings}: VisibleScreen,
  ) {
    if (controls.length === 0) {
      return;
    }
    const control = pickItem(random, controls);
    const isGate = headings.some(heading => heading.includes(' times '));
    if (isGate && getLabel(control) === String(getGateAnswer())) {
      correctGateAnswerCount += 1;
    }
    await act(async () => {
      fireEvent.press(control);
    });
  }

  const isKey = (control: ReactTestInstance) =>
    KEY_LABEL.test(getLabel(control));
  const isLit = ({props}: ReactTestInstance) =>
    props['aria-selected'] ?? props.accessibilityState?.selected;
  const pickKey = () => pickInteger(random, 55, 72);

  const actions = {
    tap: (visible: VisibleScreen) =>
      tapControl(
        visible.controls.filter(control => !isKey(control)),
        visible,
      ),
    tapLitKey: (visible: VisibleScreen) =>
      tapControl(
        visible.controls.filter(control => isKey(control) && isLit(control)),
        visible,
      ),
    playPiano: () =>
      act(async () => {
        device.microphone.playNote(pickKey());
        if (device.inputs.midi.getStatus() === 'ready') {
          device.piano.playNote(pickKey());
        }
      }),
    typeText: ({textInputs}: VisibleScreen) =>
      act(async () =>
        textInputs
          .slice(0, 1)
          .forEach(input =>
            fireEvent.changeText(
              input,
              pickItem(random, ['Linh', ' ', '2020']),
            ),
          ),
      ),
    pressBack,
    async visitBackground() {
      await setLifecycle(device, 'background');
      await advanceTime(pickItem(random, [500, 61_000]));
      await setLifecycle(device, 'active');
    },
    togglePiano: () =>
      act(async () => {
        pianoCount += 1;
        return pianoCount % 2 === 1
          ? device.piano.connect(`piano-${pianoCount}`)
          : device.piano.disconnect();
      }),
    interruptMicrophone: () =>
      act(
        async () =>
          device.microphone.isListening() && device.microphone.interrupt(),
      ),
  };

  function listWeightedActions({controls, textInputs}: VisibleScreen) {
    // While keys are lit, mostly play them, so that pieces are finished too.
    const litKeyWeight = controls.some(
      control => isKey(control) && isLit(control),
    )
      ? 300
      : 0;
    const weights: Record<keyof typeof actions, number> = {
      tap: 36,
      tapLitKey: litKeyWeight,
      playPiano: 8,
      typeText: textInputs.length > 0 ? 10 : 0,
      pressBack: 5,
      visitBackground: 1,
      togglePiano: 2,
      interruptMicrophone: 1,
    };
    return (Object.keys(weights) as (keyof typeof actions)[]).flatMap(name =>
      new Array<keyof typeof actions>(weights[name]).fill(name),
    );
  }

  return {
    getCorrectGateAnswerCount: () => correctGateAnswerCount,
    async takeStep(visible: VisibleScreen) {
      await actions[pickItem(random, listWeightedActions(visible))](visible);
      await advanceTime(pickItem(random, WAIT_CHOICES_MS));
    },
  };
}
