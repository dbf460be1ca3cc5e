import {View} from 'react-native';
import {COLORS, RADII} from '../../../config/theme';
import {getBoxStyle} from '../../music/boxStyle';
import {convertEdges, useScale, type Edges} from './canvas';

const BORDER_WIDTH = 2;
const EDGE_HEIGHT = 4;

export function Card({edges}: {readonly edges: Edges}) {
  const scale = useScale();
  const faceStyle = {
    borderRadius: RADII.tile * scale,
    borderWidth: BORDER_WIDTH * scale,
    borderColor: COLORS.border,
    backgroundColor: COLORS.white,
    boxShadow: `0px ${EDGE_HEIGHT * scale}px 0px ${COLORS.headerButton}`,
  };
  return <View style={[getBoxStyle(convertEdges(edges), scale), faceStyle]} />;
}
