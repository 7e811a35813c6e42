import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ScreenPosition } from '@app-types/viewport';

export const CANVAS_SIZE = { width: 360, height: 480 };

/** A canvas draws nothing until it is measured, and the test renderer performs no layout. */
export async function measureCanvas(label: string) {
  await fireEvent(await screen.findByLabelText(label), 'layout', {
    nativeEvent: { layout: CANVAS_SIZE },
  });
}

/** Where a pattern position appears, from the transform of the canvas's last `PatternSpace`. */
export function locateOnCanvas(label: string, xMm: number, yMm: number): ScreenPosition {
  const groups = screen
    .getByLabelText(label)
    .queryAll((node) => node.type === 'RNSVGGroup' && node.props.matrix);
  const [scale, , , , x, y] = groups[groups.length - 1].props.matrix;
  return { x: x + xMm * scale, y: y + yMm * scale };
}

export async function tapCanvas(position: ScreenPosition) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-tap'), [{ state: State.ACTIVE, ...position }]),
  );
}

/** Calls the pan handlers one at a time, so that the JavaScript thread can answer the touch-down. */
export async function dragCanvas(start: ScreenPosition, end: ScreenPosition) {
  async function callHandler(name: string, ...parameters: unknown[]) {
    await act(async () => getByGestureTestId('canvas-pan').handlers[name](...parameters));
  }
  await callHandler('onBegin', start);
  await callHandler('onStart', { ...start, numberOfPointers: 1 });
  await callHandler('onChange', {
    ...end,
    changeX: end.x - start.x,
    changeY: end.y - start.y,
    numberOfPointers: 1,
  });
  await callHandler('onEnd', end, true);
}

export async function pinchCanvas({ x: focalX, y: focalY }: ScreenPosition, scale: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-pinch'), [
      { state: State.BEGAN, scale: 1, focalX, focalY },
      { state: State.ACTIVE, scale: 1, focalX, focalY },
      { scale, focalX, focalY },
      { state: State.END, scale, focalX, focalY },
    ]),
  );
}

/** The size outlines on screen, in drawing order. */
export function listDrawnLines(lineKind: 'sew' | 'cut') {
  return screen.queryAllByTestId(`${lineKind}-line`).map(({ props }) => ({
    pathData: props.d,
    color: props.stroke.payload,
    strokeWidth: props.strokeWidth,
  }));
}
