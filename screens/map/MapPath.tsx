import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PALETTES} from '../../config/theme';
import type {MapLayout} from './mapLayout';

interface MapPathProps {
  mapLayout: MapLayout;
  completedLandCount: number;
}

/** The road between the lands, amber as far as the child has come. */
export const MapPath = memo(function MapPathView({
  mapLayout,
  completedLandCount,
}: MapPathProps) {
  const {width, height} = useLayout();
  const roadWidth = mapLayout.islandWidth * 0.11;
  const stretches = [
    {
      segments: mapLayout.pathSegments.slice(completedLandCount),
      road: COLORS.white,
      dots: COLORS.muted,
    },
    {
      segments: mapLayout.pathSegments.slice(0, completedLandCount),
      road: COLORS.amber,
      dots: COLORS.white,
    },
  ].filter(({segments}) => segments.length > 0);
  return (
    <Svg width={width} height={height} style={styles.layer} aria-hidden>
      <G fill="none" strokeLinecap="round">
        <Path
          d={mapLayout.pathSegments.join('')}
          transform="translate(0 3)"
          stroke={PALETTES.la.edge}
          strokeOpacity={0.22}
          strokeWidth={roadWidth}
        />
        {stretches.map(({segments, road, dots}) => (
          <G key={road}>
            <Path d={segments.join('')} stroke={road} strokeWidth={roadWidth} />
            <Path
              d={segments.join('')}
              stroke={dots}
              strokeOpacity={0.8}
              strokeWidth={roadWidth * 0.3}
              strokeDasharray={[0.1, roadWidth * 0.8]}
            />
          </G>
        ))}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
