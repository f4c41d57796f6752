import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Text } from '@/components/text';
import { useStyles } from '../client-list-styles';

interface Props {
  starts: { letter: string; index: number }[];
  onJump: (index: number) => void;
}

const LETTER_HEIGHT = { least: 12, most: 20 };
const steps = [{ name: 'increment' }, { name: 'decrement' }];

/** The alphabet down the edge: one strip that a thumb taps or slides along. */
export function LetterIndex({ starts, onJump }: Props) {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [at, setAt] = useState(0);
  const [sliding, setSliding] = useState(false);

  // A short screen shows every second or third letter. All can still be reached.
  const stride = Math.max(
    1,
    Math.ceil((starts.length * LETTER_HEIGHT.least) / room),
  );
  const shown = starts.filter((_, place) => place % stride === 0);
  const lineHeight = Math.min(
    LETTER_HEIGHT.most,
    Math.floor(room / shown.length),
  );

  function goTo(place: number) {
    const start = starts[place];
    if (!start) return;
    setAt(place);
    onJump(start.index);
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    const share = nativeEvent.locationY / (shown.length * lineHeight);
    const place = Math.min(
      starts.length - 1,
      Math.max(0, Math.floor(share * starts.length)),
    );
    if (!sliding || place !== at) goTo(place);
    setSliding(true);
  }

  return (
    <View
      style={styles.rail}
      onLayout={({ nativeEvent }) =>
        setRoom(nativeEvent.layout.height || Infinity)
      }
    >
      <View
        accessible
        role="slider"
        aria-label="Letter index"
        aria-valuemin={0}
        aria-valuemax={starts.length - 1}
        aria-valuenow={at}
        aria-valuetext={starts[at]?.letter}
        accessibilityActions={steps}
        onAccessibilityAction={({ nativeEvent }) =>
          goTo(at + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={() => setSliding(false)}
        onResponderTerminate={() => setSliding(false)}
        style={styles.index}
      >
        <Text
          variant="label"
          color="accent"
          center
          allowFontScaling={false}
          style={[styles.indexLetter, { lineHeight }]}
        >
          {shown.map(({ letter }) => letter).join('\n')}
        </Text>
      </View>
      {sliding && (
        <View aria-hidden style={styles.bubble}>
          <Text
            variant="title"
            color="onAccent"
            center
            allowFontScaling={false}
          >
            {starts[at]?.letter}
          </Text>
        </View>
      )}
    </View>
  );
}
