export type FakeColor =
  | { mode: 'kelvin'; kelvin: number }
  | { mode: 'hueSaturation'; hueDegrees: number; saturation: number }
  | { mode: 'xy'; x: number; y: number };

/** A number is a colour temperature in Kelvin. */
export type NamedColor = 'red' | 'blue' | number;

type Point = [number, number];

const NEUTRAL_WHITE: Point = [0.3804, 0.3768];
const RED: Point = [0.6915, 0.3083];
const GREEN: Point = [0.17, 0.7];
const BLUE: Point = [0.1532, 0.0475];
const GREEN_DEGREES = 140;
const BLUE_DEGREES = 258;
const MAX_WHITE_DISTANCE_UV = 0.02;

/** Krystek's approximation of the black-body curve, in CIE 1960 coordinates. */
function getBlackBodyUv(kelvin: number): Point {
  const squared = kelvin * kelvin;
  return [
    (0.860117757 + 1.54118254e-4 * kelvin + 1.28641212e-7 * squared) /
      (1 + 8.42420235e-4 * kelvin + 7.08145163e-7 * squared),
    (0.317398726 + 4.22806245e-5 * kelvin + 4.20481691e-8 * squared) /
      (1 - 2.89741816e-5 * kelvin + 1.61456053e-7 * squared),
  ];
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function getGamutEdge(hueDegrees: number): Point {
  if (hueDegrees < GREEN_DEGREES) return interpolatePoint(RED, GREEN, hueDegrees / GREEN_DEGREES);
  if (hueDegrees < BLUE_DEGREES) {
    return interpolatePoint(GREEN, BLUE, (hueDegrees - GREEN_DEGREES) / (BLUE_DEGREES - GREEN_DEGREES));
  }
  return interpolatePoint(BLUE, RED, (hueDegrees - BLUE_DEGREES) / (360 - BLUE_DEGREES));
}

/** Returns the CIE 1931 xy coordinates of `color`. */
export function getChromaticity(color: FakeColor): Point {
  if (color.mode === 'xy') return [color.x, color.y];
  if (color.mode === 'hueSaturation') {
    return interpolatePoint(NEUTRAL_WHITE, getGamutEdge(color.hueDegrees), color.saturation);
  }
  const [u, v] = getBlackBodyUv(color.kelvin);
  const divisor = 2 * u - 8 * v + 4;
  return [(3 * u) / divisor, (2 * v) / divisor];
}

function findColorTemperature([x, y]: Point): number | null {
  const divisor = 12 * y - 2 * x + 3;
  let nearestKelvin: number | null = null;
  let nearestDistance = MAX_WHITE_DISTANCE_UV;
  for (let mired = 100; mired <= 667; mired += 1) {
    const [u, v] = getBlackBodyUv(1e6 / mired);
    const distance = Math.hypot(u - (4 * x) / divisor, v - (6 * y) / divisor);
    if (distance >= nearestDistance) continue;
    nearestKelvin = Math.round(1e6 / mired);
    nearestDistance = distance;
  }
  return nearestKelvin;
}

/** Returns the temperature of a white, and the nearer of red and blue for any other colour. */
export function convertToNamedColor(color: FakeColor): NamedColor {
  if (color.mode === 'kelvin') return color.kelvin;
  const xy = getChromaticity(color);
  return findColorTemperature(xy) ?? (xy[0] > NEUTRAL_WHITE[0] ? 'red' : 'blue');
}

export function convertToFakeColor(color: NamedColor): FakeColor {
  if (typeof color === 'number') return { mode: 'kelvin', kelvin: color };
  return { mode: 'hueSaturation', hueDegrees: color === 'red' ? 0 : BLUE_DEGREES, saturation: 1 };
}
