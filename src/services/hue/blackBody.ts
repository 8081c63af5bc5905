export type Xy = [x: number, y: number];

/** The lower end of the range of the approximation in `convertKelvinToXy`. */
const MIN_WHITE_KELVIN = 1667;
const MAX_WHITE_KELVIN = 10_000;
const MAX_WHITE_DISTANCE = 0.02;

/** `coefficients` start with that of the highest power. */
function evaluatePolynomial(coefficients: number[], value: number): number {
  return coefficients.reduce((sum, coefficient) => sum * value + coefficient, 0);
}

function getXCoefficients(kelvin: number): number[] {
  if (kelvin <= 4000) return [-0.2661239, -0.2343589, 0.8776956, 0.17991];
  return [-3.0258469, 2.1070379, 0.2226347, 0.24039];
}

function getYCoefficients(kelvin: number): number[] {
  if (kelvin <= 2222) return [-1.1063814, -1.3481102, 2.18555832, -0.20219683];
  if (kelvin <= 4000) return [-0.9549476, -1.37418593, 2.09137015, -0.16748867];
  return [3.081758, -5.8733867, 3.75112997, -0.37001483];
}

/** Returns the point on the black-body curve (Kim's cubic splines), with the four decimals that a bridge stores. */
export function convertKelvinToXy(kelvin: number): Xy {
  const x = evaluatePolynomial(getXCoefficients(kelvin), 1000 / Math.max(MIN_WHITE_KELVIN, kelvin));
  const y = evaluatePolynomial(getYCoefficients(kelvin), x);
  return [Number(x.toFixed(4)), Number(y.toFixed(4))];
}

/** Returns the colour temperature (McCamy's formula), or null if the point is not near the black-body curve. */
export function convertXyToKelvin([x, y]: Xy): number | null {
  const kelvin = Math.round(evaluatePolynomial([449, 3525, 6823.3, 5520.33], (x - 0.332) / (0.1858 - y)));
  const [curveX, curveY] = convertKelvinToXy(kelvin);
  const isInRange = kelvin >= MIN_WHITE_KELVIN && kelvin <= MAX_WHITE_KELVIN;
  return isInRange && Math.hypot(x - curveX, y - curveY) <= MAX_WHITE_DISTANCE ? kelvin : null;
}
