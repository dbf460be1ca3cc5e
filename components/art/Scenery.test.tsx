import {render, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import {Scenery} from './Scenery';

const HIDDEN = {includeHiddenElements: true};

function setWindowSize(width: number, height: number) {
  Dimensions.set({window: {width, height, scale: 2, fontScale: 1}});
}

function getGroundStyle() {
  const ground = screen.getByTestId('scenery/faGround', HIDDEN);
  return StyleSheet.flatten(ground.props.style);
}

beforeEach(() => setWindowSize(844, 390));

it('spans the window with the ground at its own aspect ratio', () => {
  setWindowSize(1688, 1200);
  render(<Scenery characterKey="fa" />);
  expect(getGroundStyle()).toMatchObject({width: 1688, height: 600, bottom: 0});
});

it('hides the foreground behind bottomInset in the play variant', () => {
  render(<Scenery characterKey="fa" variant="play" bottomInset={150} />);
  expect(getGroundStyle().bottom).toBeCloseTo(72);
});

it('shows motifs in place of the ground in the calm variant', () => {
  render(<Scenery characterKey="fa" variant="calm" />);
  expect(screen.getAllByTestId('scenery/faMotif', HIDDEN)).not.toHaveLength(0);
  expect(screen.queryByTestId('scenery/faGround', HIDDEN)).toBeNull();
});

it('adds no clouds in a landscape window', () => {
  render(<Scenery characterKey="fa" />);
  expect(screen.queryAllByTestId('props/cloud', HIDDEN)).toHaveLength(0);
});

it('fills the taller sky of a portrait window with clouds', () => {
  setWindowSize(820, 1180);
  render(<Scenery characterKey="fa" />);
  expect(screen.getAllByTestId('props/cloud', HIDDEN)).not.toHaveLength(0);
});
