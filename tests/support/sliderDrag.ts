import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { StackScreen } from '@/components/StackScreen';

export const TRACK_WIDTH = 300;
const FRAME_DURATION_MS = 17;

/** Runs `change`, then the animation frames in which Reanimated propagates it. */
function runWithFrames(change: () => void) {
  return act(async () => {
    change();
    jest.advanceTimersByTime(3 * FRAME_DURATION_MS);
  });
}

function getPanHandlers(label: string) {
  const [panGesture] = screen
    .UNSAFE_getByProps({ label })
    .findByType(GestureDetector)
    .props.gesture.toGestureArray();
  return panGesture.handlers;
}

/** Starts a drag on the slider named `label`. `fireGestureHandler` is not used, because it cannot pause a gesture. */
export async function startSliderDrag(label: string) {
  const slider = screen.getByRole('slider', { name: label });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
  await runWithFrames(() => getPanHandlers(label).onStart());
  return {
    moveTo: (x: number) => runWithFrames(() => getPanHandlers(label).onUpdate({ x })),
    endDrag: () => runWithFrames(() => getPanHandlers(label).onEnd()),
  };
}

/** Each render of a screen gives its `StackScreen` a new props object. */
function getScreenProps() {
  return screen.UNSAFE_getAllByType(StackScreen).at(-1).props;
}

async function countScreenRenders(steps: (() => Promise<void>)[]) {
  let renderCount = 0;
  for (const runStep of steps) {
    const previousProps = getScreenProps();
    await runStep();
    if (getScreenProps() !== previousProps) renderCount += 1;
  }
  return renderCount;
}

/** Drags a slider along its whole track in `moveCount` moves, and counts the events that re-render the top screen. */
export async function measureDragRenders(label: string, moveCount: number) {
  const drag = await startSliderDrag(label);
  const moves = Array.from(
    { length: moveCount },
    (_, index) => () => drag.moveTo(((index + 1) / moveCount) * TRACK_WIDTH),
  );
  return {
    dragRenderCount: await countScreenRenders(moves),
    releaseRenderCount: await countScreenRenders([drag.endDrag]),
  };
}
