import {
  convertBriToPercent,
  convertKelvinToMired,
  convertMiredToKelvin,
  convertPercentToBri,
} from './hueUnits';

test('converts every bri to percent and back without loss', () => {
  for (let bri = 1; bri <= 254; bri += 1) expect(convertPercentToBri(convertBriToPercent(bri))).toBe(bri);
});

test('converts every ct to Kelvin and back without loss', () => {
  for (let ct = 153; ct <= 555; ct += 1) expect(convertKelvinToMired(convertMiredToKelvin(ct))).toBe(ct);
});

test('reads bri 0 as 1 %', () => {
  expect(convertBriToPercent(0)).toBe(1);
});
