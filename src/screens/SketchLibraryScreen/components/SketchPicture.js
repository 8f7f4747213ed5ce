import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../../constants/theme';
import { styles } from '../styles';

const FILLS = { paper: colors.card, ink: colors.sketchLine, none: 'none' };

export const SketchPicture = memo(function SketchPicture({ sketch, style }) {
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        <G stroke={colors.sketchLine} strokeLinecap="round" strokeLinejoin="round">
          {sketch.shapes.map(({ d, width, fill }, index) => (
            <Path key={index} d={d} strokeWidth={width} fill={FILLS[fill]} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
