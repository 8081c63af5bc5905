import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns a copy of `value` that a gesture can change on the UI thread. A new `value` overwrites the copy. */
export function useLiveValue<Value>(value: Value): SharedValue<Value> {
  const liveValue = useSharedValue(value);
  useEffect(() => liveValue.set(value), [liveValue, value]);
  return liveValue;
}

/**
 * Re-renders the caller at each change of `liveValue`. For leaf components with props that cannot be animated,
 * such as text.
 */
export function useLiveState<Value>(liveValue: SharedValue<Value>, initialValue: Value): Value {
  const [state, setState] = useState(initialValue);
  useAnimatedReaction(
    () => liveValue.get(),
    (value) => scheduleOnRN(setState, value),
  );
  return state;
}
