import { useEffect } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { styles } from './photo-viewer-styles';
import { heldOnStage, WHOLE, type Zoom, zoomedAt } from './zoom';

interface Props {
  uri: string;
  label: string;
  /** 1 for the next photo, -1 for the previous. */
  onSwipe: (by: number) => void;
}

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_PX = 60;

/** Pinch or double-tap to zoom, drag to look around, swipe for the next. */
export function ZoomableImage({ uri, label, onSwipe }: Props) {
  const zoom = useSharedValue(WHOLE);
  const stage = useSharedValue({ width: 1, height: 1 });
  const picture = useSharedValue({ width: 1, height: 1 });
  const swiping = useSharedValue(false);

  useEffect(() => {
    Image.getSize(uri, (width, height) => picture.set({ width, height }));
  }, [uri, picture]);

  const held = (next: Zoom) => {
    'worklet';
    return heldOnStage(next, picture.get(), stage.get());
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    swiping.set(false);
    zoom.set(
      held(zoomedAt(zoom.get(), scaleChange, focalX, focalY, stage.get())),
    );
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => swiping.set(zoom.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(held({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(({ translationX }) => {
      if (swiping.get() && Math.abs(translationX) > SWIPE_PX) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_PX / 2)
    .onStart(({ x, y }) => {
      const closer = zoomedAt(WHOLE, DOUBLE_TAP_SCALE, x, y, stage.get());
      zoom.set(
        withTiming({ ...(zoom.get().scale > 1 ? WHOLE : held(closer)) }),
      );
    });

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) =>
          stage.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.fill, transform]}
        >
          {/* Decoded at its full size, so that it stays sharp when zoomed. */}
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
