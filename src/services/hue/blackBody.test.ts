import { convertKelvinToXy, convertXyToKelvin } from './blackBody';

test('places 2856 K at CIE illuminant A', () => {
  expect(convertKelvinToXy(2856)).toEqual([expect.closeTo(0.4476, 2), expect.closeTo(0.4074, 2)]);
});

test('reads every white from 2000 to 6500 K back within 6 mired', () => {
  for (let kelvin = 2000; kelvin <= 6500; kelvin += 50) {
    const readKelvin = Number(convertXyToKelvin(convertKelvinToXy(kelvin)));
    expect(Math.abs(1e6 / readKelvin - 1e6 / kelvin)).toBeLessThan(6);
  }
});

test.each([
  ['red', 0.69, 0.31],
  ['green', 0.17, 0.7],
  ['blue', 0.15, 0.05],
  ['pink', 0.42, 0.3],
  ['the singularity of the formula', 0.3, 0.1858],
])('finds no colour temperature for %s', (_, x, y) => {
  expect(convertXyToKelvin([x, y])).toBeNull();
});
