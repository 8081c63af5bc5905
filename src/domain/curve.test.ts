import { clampStateToLight, getSunriseState } from './curve';
import { createDefaultProfile } from './profile';

const RED = { mode: 'red', kelvin: 3000 } as const;
const PROFILE = { ...createDefaultProfile('main'), startColor: RED };
const WHITE_LIGHT = {
  lightType: 'colorTemperature',
  supportsColor: false,
  minKelvin: 2200,
  maxKelvin: 4000,
} as const;

test.each([
  [0, { brightness: 1, color: 'red' }],
  [0.5, { brightness: 50.5, color: 4000 }],
  [1, { brightness: 100, color: 6500 }],
])('counts red as 1500 K at progress %d', (progress, expectedState) => {
  expect(getSunriseState(PROFILE, progress)).toEqual(expectedState);
});

test('stays red from red to red', () => {
  expect(getSunriseState({ ...PROFILE, endColor: RED }, 0.5).color).toBe('red');
});

test.each([
  ['red', 2200],
  [1500, 2200],
  [3000, 3000],
  [6500, 4000],
] as const)('sends %s to a white-only light as %d K', (color, expectedKelvin) => {
  expect(clampStateToLight({ brightness: 10, color }, WHITE_LIGHT).color).toBe(expectedKelvin);
});

test('sends a dimmable-only light no colour', () => {
  expect(
    clampStateToLight({ brightness: 10, color: 3000 }, { ...WHITE_LIGHT, lightType: 'dimmable' }).color,
  ).toBeNull();
});
