import { createDefaultProfile } from '@/domain/profile';

import { createPlot, getMaskPath, getPlotSpan, getPlotY } from './curveGeometry';

const PLOT_WIDTH = 300;

function createTestPlot(changes) {
  return createPlot({ ...createDefaultProfile('profile'), ...changes }, PLOT_WIDTH);
}

test('gives the sunrise its share of the run', () => {
  const plot = createTestPlot({ twilightOn: true, twilightMin: 10, durationMin: 30, autoOffMin: 20 });

  expect(getPlotSpan(plot, plot.timeline.sunriseStart, plot.rampEnd)).toEqual({ left: 50, width: 150 });
});

test('ends below full brightness if auto-off comes before the sunrise ends', () => {
  const plot = createTestPlot({ durationMin: 60, autoOffMin: 10 });

  expect(plot.rampEnd).toBe(plot.timeline.autoOffAt);
  expect(getPlotY(plot, plot.plotEnd)).toBeGreaterThan(0);
});

test('has finite coordinates for a run of zero length', () => {
  const plot = createTestPlot({ offsetMin: 0, durationMin: 0, autoOff: false });

  expect(getMaskPath(plot)).not.toMatch(/NaN|Infinity/);
});
