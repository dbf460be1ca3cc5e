import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {MIDDLE_C} from '../../domain/music/pitch';
import {
  applyEvent,
  launchAsChild,
  openParentArea,
  playPiece,
  queryControl,
  tap,
} from '../appDriver';
import {openLesson} from '../lessonDriver';

jest.useFakeTimers();

it('acceptance check 9: registers a hit for middle C on a MIDI keyboard in lesson 1', async () => {
  const {piano} = await launchAsChild();
  await applyEvent(() => piano.connect());
  await openLesson(1);
  await applyEvent(() => piano.sendBytes([0x90, MIDDLE_C, 80]));
  expect(queryControl('Input: MIDI')).toBeOnTheScreen();
  expect(screen.getByLabelText('Progress')).toHaveAccessibilityValue({now: 1});
});

describe('acceptance check 10: microphone denied', () => {
  async function chooseMicrophoneAndRefuse() {
    const device = await launchAsChild();
    device.permissions.setPromptResult('denied');
    await openParentArea();
    await tap('Input device');
    await tap('Microphone');
    return device;
  }

  async function openLessonAfterRefusal() {
    const device = await chooseMicrophoneAndRefuse();
    await tap('Back');
    await tap('Back');
    await openLesson(1);
    return device;
  }

  it('shows the parent how to enable it', async () => {
    await chooseMicrophoneAndRefuse();
    expect(screen.getByText('Switch on Microphone.')).toBeOnTheScreen();
    expect(queryControl('Open Settings')).toBeOnTheScreen();
  });

  it('shows and speaks a notice in Play, without asking again', async () => {
    const {narration, permissions} = await openLessonAfterRefusal();
    expect(
      screen.getByText('The microphone is off. Play on the screen.'),
    ).toBeOnTheScreen();
    expect(narration.spokenLineIds).toContain('microphoneOff');
    expect(permissions.getRequestCount()).toBe(1);
  });

  it('uses the screen keyboard', async () => {
    const device = await openLessonAfterRefusal();
    expect(queryControl('Input: Screen')).toBeOnTheScreen();
    await playPiece(device, getLesson(1));
    expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  });
});
