import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { markPaths, markViewBox } from '@/theme/mark';

export const Mark = ({ size }: { size: number }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={markViewBox}>
      {markPaths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  </View>
);
