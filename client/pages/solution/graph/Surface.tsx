import type { Point } from '@algebra-photo-solver/algebra';
import type { ReactElement, WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Move } from './exploring';

const WHEEL_FOR_DOUBLE = 400;

/** Lies over the graph, and turns fingers, a mouse and its wheel into moves. */
export function Surface({ onMove }: { onMove: (move: Move) => void }): ReactElement {
  const pointOf = ({ x, y }: Point): Point => ({ x, y });
  const pan = Gesture.Pan()
    .withTestId('graph-pan')
    .runOnJS(true)
    .minDistance(4)
    .averageTouches(true)
    .onBegin((event) => onMove({ kind: 'grab', at: pointOf(event) }))
    .onChange((event) =>
      onMove({ kind: 'drag', at: pointOf(event), by: { x: event.changeX, y: event.changeY } }),
    );
  const pinch = Gesture.Pinch()
    .withTestId('graph-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onMove({ kind: 'zoom', times: scaleChange, at: { x: focalX, y: focalY } }),
    );
  const tap = Gesture.Tap()
    .withTestId('graph-tap')
    .runOnJS(true)
    .onStart((event) => onMove({ kind: 'tap', at: pointOf(event) }));
  // React Native's types lack the web's wheel.
  const wheel: object = {
    onWheel: ({ deltaY, nativeEvent: { offsetX, offsetY } }: WheelEvent) =>
      onMove({ kind: 'zoom', times: 2 ** (-deltaY / WHEEL_FOR_DOUBLE), at: { x: offsetX, y: offsetY } }),
  };
  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} testID="graph-surface" style={StyleSheet.absoluteFill} {...wheel} />
    </GestureDetector>
  );
}
