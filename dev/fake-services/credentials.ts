/** As long as a real username, so that schedule addresses come as close to the bridge's length limit. */
export const HUE_USERNAME = 'test-hue-username-0000000000000000000000';
export const LIFX_TOKEN = 'test-lifx-token';
export const IFTTT_KEY = 'test-ifttt-key';
