import {screen} from '@testing-library/react-native';
import {
  getWrongGateChoice,
  launchApp,
  launchAsChild,
  queryControl,
  tap,
} from '../appDriver';

jest.useFakeTimers();

describe('acceptance check 1: first run', () => {
  it('shows only the plus', async () => {
    await launchApp();
    const labels = screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(['Hear it again', 'Add a child']);
  });

  it('opens the parental gate from the plus', async () => {
    await launchApp();
    await tap('Add a child');
    expect(screen.getByText(/^What is \w+ times \w+\?$/)).toBeOnTheScreen();
  });
});

it('acceptance check 2: shows no plus with four profiles', async () => {
  await launchApp({
    children: [{name: 'Mai'}, {name: 'An'}, {name: 'Leo'}, {name: 'Linh'}],
  });
  expect(queryControl('Linh')).toBeOnTheScreen();
  expect(queryControl('Add a child')).toBeNull();
});

it('acceptance check 5: shows a padlock and no price for land 2 without a plan', async () => {
  await launchAsChild();
  await tap('Maple Woods, ask a grown-up');
  expect(
    screen.getByRole('heading', {name: 'Ask a grown-up'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/\$/, {includeHiddenElements: true})).toBeNull();
});

it('acceptance check 6: closes the gate without entry on a wrong answer', async () => {
  await launchAsChild();
  await tap('Parents');
  await tap(getWrongGateChoice());
  expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
});
