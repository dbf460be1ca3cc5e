import {HEADER_HEIGHT} from '../../components/Header';
import {calculateLayout} from '../../components/layout/layout';
import devices from '../../dev/server/devices.json';
import {calculateSongGridLayout} from './songGridLayout';

it.each(Object.entries(devices))(
  'cuts the last visible row near its middle on %s',
  (_, {width, height, insets}) => {
    const layout = calculateLayout(width, height, insets);
    const {gap, tileHeight, visibleRowCount} = calculateSongGridLayout(layout);
    const lastRowTop =
      HEADER_HEIGHT * layout.scale +
      gap +
      (visibleRowCount - 1) * (tileHeight + gap);
    expect((height - lastRowTop) / tileHeight).toBeCloseTo(0.5, 1);
  },
);
