export const MAX_HUE = 65535;
export const MAX_SAT = 254;

const MAX_BRI = 254;
const BRI_PER_PERCENT = (MAX_BRI - 1) / 99;

function clampBri(bri: number): number {
  return Math.min(MAX_BRI, Math.max(1, bri));
}

/** Maps 1 to 100 % linearly onto 1 to 254. */
export function convertPercentToBri(percent: number): number {
  return clampBri(Math.round(1 + (percent - 1) * BRI_PER_PERCENT));
}

export function convertBriToPercent(bri: number): number {
  return Number((1 + (clampBri(bri) - 1) / BRI_PER_PERCENT).toFixed(2));
}

export function convertKelvinToMired(kelvin: number): number {
  return Math.round(1_000_000 / kelvin);
}

export function convertMiredToKelvin(mired: number): number {
  return Math.round(1_000_000 / mired);
}

/** `transitiontime` is in units of 100 ms. */
export function convertToTransitionTime(transitionMs: number): number {
  return Math.round(transitionMs / 100);
}
