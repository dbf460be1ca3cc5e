import {render, screen} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {Icon} from './Icon';

function listFills() {
  return screen.root
    .findAll(element => element.type === 'RNSVGPath')
    .map(path => path.props.fill.payload);
}

it('paints a cut-out in contrastColor', () => {
  render(<Icon name="games" size={28} color="red" contrastColor="blue" />);
  expect(listFills()).toEqual([processColor('red'), processColor('blue')]);
});

it('paints a cut-out white by default', () => {
  render(<Icon name="games" size={28} color="red" />);
  expect(listFills()).toEqual([processColor('red'), processColor('white')]);
});
