import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_SCALE = 5;

/** Keeps the point first touched below the fingers, and animates back when they lift. */
function createPinchZoom() {
  const scale = new Animated.Value(1);
  const translation = new Animated.ValueXY();
  let center = { x: 0, y: 0 };
  let anchor = center;

  function handleLayout({ nativeEvent: { layout } }) {
    center = { x: layout.width / 2, y: layout.height / 2 };
  }

  const gesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      anchor = { x: focalX - center.x, y: focalY - center.y };
    })
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return;
      const factor = Math.min(Math.max(event.scale, 1), MAX_SCALE);
      scale.setValue(factor);
      translation.setValue({
        x: event.focalX - center.x - anchor.x * factor,
        y: event.focalY - center.y - anchor.y * factor,
      });
    })
    .onEnd(() => {
      Animated.spring(scale, { toValue: 1, useNativeDriver: true }).start();
      Animated.spring(translation, { toValue: { x: 0, y: 0 }, useNativeDriver: true }).start();
    });

  return { gesture, handleLayout, transform: [...translation.getTranslateTransform(), { scale }] };
}

/** Fills its parent, and magnifies `children` during a pinch. */
export function PinchZoom({ children }) {
  const [{ gesture, handleLayout, transform }] = useState(createPinchZoom);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.layer}>
        <Animated.View style={[styles.layer, { transform }]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
});
