import { getDisplayColor } from '@/components/lightColor';
import { getSunriseState } from '@/domain/curve';

import { createPlot, getMaskPath, getPlotSpan } from './curveGeometry';

/** Returns the paths of captured values that the UI thread cannot use: plain functions, and worklets defined later. */
function listInvalidCaptures(value, path) {
  if (typeof value !== 'function') return value === undefined ? [path] : [];
  if (!value.__closure) return [path];
  return Object.entries(value.__closure).flatMap(([name, captured]) =>
    listInvalidCaptures(captured, `${path} > ${name}`),
  );
}

// Jest and the browser run worklets on the JavaScript thread, where such a capture goes unnoticed.
test.each(Object.entries({ createPlot, getMaskPath, getPlotSpan, getDisplayColor, getSunriseState }))(
  '%s calls only worklets that are defined before it',
  (name, worklet) => {
    expect(listInvalidCaptures(worklet, name)).toEqual([]);
  },
);
