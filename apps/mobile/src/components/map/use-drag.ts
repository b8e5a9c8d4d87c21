import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from './camera';

/** Where a pin is while it is dragged, and the props that make its view draggable. */
export function useDrag(point: Point, onDrop?: (point: Point) => void): [Point, ViewProps] {
  const [drag, setDrag] = useState<{ from: Point; to: Point } | null>(null);
  const finger = ({ nativeEvent }: GestureResponderEvent): Point => ({
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
  });
  const at = drag
    ? { x: point.x + drag.to.x - drag.from.x, y: point.y + drag.to.y - drag.from.y }
    : point;
  if (!onDrop) return [at, {}];
  return [
    at,
    {
      onStartShouldSetResponder: () => true,
      onResponderGrant(event) {
        setDrag({ from: finger(event), to: finger(event) });
        // Keeps Android's scroll view from taking the gesture.
        return true;
      },
      onResponderMove: (event) => drag && setDrag({ ...drag, to: finger(event) }),
      onResponderTerminationRequest: () => false,
      onResponderTerminate: () => setDrag(null),
      onResponderRelease() {
        setDrag(null);
        if (Math.hypot(at.x - point.x, at.y - point.y) > 2) onDrop(at);
      },
    },
  ];
}
