import type { Link, RoundMap } from '@roundbrush/core/planning/pins';
import { sketchOf, type Spot } from '@roundbrush/core/planning/sketch';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useColors } from '@/theme';
import { linkColors, MAP_HEIGHT, PIN_SIZE, useStyles } from './day-map-styles';
import { StopPin } from './stop-pin';

const GRID = 30;
const BOW = 0.14;

/** Bowed to one side, so that the way there and the way back both show. */
function curve(from: Spot, to: Spot) {
  const x = (from.x + to.x) / 2 - (to.y - from.y) * BOW;
  const y = (from.y + to.y) / 2 + (to.x - from.x) * BOW;
  return `M${from.x} ${from.y}Q${x} ${y} ${to.x} ${to.y}`;
}

const gridLines = (size: number) =>
  Array.from({ length: size / GRID }, (_, index) => {
    const at = (index + 1) * GRID;
    return `M${at} 0v${size}M0 ${at}h${size}`;
  }).join('');

function Drawing({ pins, links, width }: RoundMap & { width: number }) {
  const styles = useStyles();
  const colors = useColors();
  const { spots, scale } = sketchOf(pins, {
    width,
    height: MAP_HEIGHT,
    margin: 48,
    spacing: PIN_SIZE,
  });
  const line = ({ from, to, kind }: Link, index: number) => (
    <Path
      key={index}
      d={curve(spots[from]!, spots[to]!)}
      fill="none"
      stroke={colors[linkColors[kind]]}
      strokeWidth={kind === 'home' ? 2 : 3}
      strokeDasharray={kind === 'home' ? [1, 6] : undefined}
      strokeLinecap="round"
    />
  );
  return (
    <>
      <Svg width={width} height={MAP_HEIGHT}>
        <Path
          d={gridLines(Math.max(width, MAP_HEIGHT))}
          stroke={colors.quiet}
        />
        {links.map(line)}
      </Svg>
      {spots.map(({ x, y }, index) => (
        <View key={index} style={[styles.spot, { left: x, top: y }]}>
          <StopPin number={pins[index]!.number} />
        </View>
      ))}
      <View style={styles.north}>
        <Icon icon={Navigation2} size={14} />
        <Text variant="caption">N</Text>
      </View>
      <View style={styles.scale}>
        <Text variant="caption">
          {scale.metres < 1000
            ? `${scale.metres} m`
            : `${scale.metres / 1000} km`}
        </Text>
        <View style={[styles.scaleBar, { width: scale.px }]} />
      </View>
    </>
  );
}

/** The day's stops to scale, for where there is no Google map. */
export function RouteSketch(round: RoundMap) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      role="img"
      aria-label="Sketch of the route"
      style={styles.map}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Drawing {...round} width={width} />}
    </View>
  );
}
