import { createLightReading, createLightTarget, lightSchema } from './hueLights';

function parseLight(fields: object, state: object = {}) {
  const entry = { name: 'Lamp', type: 'Extended color light', state: { on: true, ...state }, ...fields };
  return { ...lightSchema.parse(entry), id: '1' };
}

test.each([
  ['no capabilities', undefined, 2000],
  ['a range of 0 to 65535', { control: { ct: { min: 0, max: 65535 } } }, 2000],
  ['a reversed range', { control: { ct: { min: 454, max: 153 } } }, 2000],
  ['a maximum of 370 mired', { control: { ct: { min: 153, max: 370 } } }, 2700],
  ['a maximum of 555 mired', { control: { ct: { min: 153, max: 555 } } }, 1800],
])('finds the Kelvin range of a light with %s', (_, capabilities, minKelvin) => {
  expect(createLightTarget(parseLight({ capabilities }))).toMatchObject({ minKelvin, maxKelvin: 6500 });
});

test.each([
  ['On/Off plug-in unit', { bri: 254 }, 'onOff'],
  ['On/off light', {}, 'onOff'],
  ['Smart plug', {}, 'onOff'],
  ['Dimmable plug-in unit', { bri: 1 }, 'dimmable'],
  ['Tunable panel', { bri: 1, ct: 300 }, 'colorTemperature'],
  ['Color dimmable light', { bri: 1, xy: [0.3, 0.3] }, 'color'],
])('classifies the type %j with the state %j as %s', (type, state, lightType) => {
  expect(createLightTarget(parseLight({ type }, state)).lightType).toBe(lightType);
});

test.each([
  ['Color temperature light', true],
  ['Dimmable light', false],
])('gives an IKEA %s needsSeparateTransitions=%s', (type, expected) => {
  const light = parseLight({ type, manufacturername: 'IKEA of Sweden' });

  expect(createLightTarget(light).needsSeparateTransitions).toBe(expected);
});

const warmWhite = { mode: 'kelvin', kelvin: expect.closeTo(2700, -2) };

test.each([
  ['ct beside a stale xy', { colormode: 'ct', ct: 370, xy: [0.2, 0.7] }, warmWhite],
  ['a white xy beside a stale ct', { colormode: 'xy', ct: 153, xy: [0.46, 0.41] }, warmWhite],
  ['a white hue and sat', { colormode: 'hs', hue: 8400, sat: 142, xy: [0.46, 0.41] }, warmWhite],
  ['ct without a colormode', { ct: 370 }, warmWhite],
  [
    'sat 0 beside an empty xy',
    { colormode: 'hs', sat: 0, ct: 0, xy: [0, 0] },
    { mode: 'kelvin', kelvin: 4000 },
  ],
  ['a green xy', { colormode: 'xy', ct: 153, xy: [0.2, 0.7] }, { mode: 'xy', x: 0.2, y: 0.7 }],
  [
    'red beside a stale white xy',
    { colormode: 'hs', hue: 0, sat: 254, xy: [0.46, 0.41] },
    { mode: 'hueSaturation', hueDegrees: 0, saturation: 1 },
  ],
  ['ct 0', { colormode: 'ct', ct: 0 }, null],
])('reads the colour from %s', (_, state, expected) => {
  expect(createLightReading(parseLight({}, state)).color).toEqual(expected);
});
