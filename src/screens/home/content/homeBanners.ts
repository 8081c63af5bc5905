import { type Connection, getConnectionName } from '@/domain/connection';
import { formatNames } from '@/hooks/textFormat';

import { getFailureBanner, OPEN_LIGHTS_ACTION } from './failureBanner';
import type { BannerContent, HomeInput } from './homeModel';
import { getNextLights, isConnectionUsable, needsLightSelection } from './readiness';

const PERMISSION_BANNERS = [
  {
    key: 'exactAlarms',
    color: 'warning',
    icon: 'timer-outline',
    title: 'Sunrises may start late',
    message: 'Allow alarms and reminders',
    action: { type: 'requestPermission', kind: 'exactAlarms' },
  },
  {
    key: 'batteryExempt',
    color: 'warning',
    icon: 'battery-half-outline',
    title: 'Battery saver may stop sunrises',
    message: 'Let Foredawn run overnight',
    action: { type: 'requestPermission', kind: 'batteryExempt' },
  },
  {
    key: 'notifications',
    color: 'warning',
    icon: 'notifications-off-outline',
    title: 'Notifications are off',
    message: 'Allow them to hear about problems',
    action: { type: 'openNotificationSettings' },
  },
] as const satisfies BannerContent[];

function getNoLightsBanner(input: HomeInput): BannerContent | null {
  if (!needsLightSelection(input)) return null;
  const banner = {
    key: 'noLights',
    color: 'accent',
    icon: 'bulb-outline',
    title: 'No lights selected',
  } as const;
  if (input.connections.length === 0)
    return { ...banner, message: 'Add a Hue bridge or LIFX account', action: OPEN_LIGHTS_ACTION };
  // The follow card's own selection overrides the checkboxes of the Lights tab.
  const tab = input.follow.targetIds.length > 0 ? 'Schedules' : 'Lights';
  return { ...banner, message: 'Choose the lights that wake you', action: { type: 'openTab', tab } };
}

function getConnectionBanner(connection: Connection, isOnline: boolean): BannerContent | null {
  const { id: key, source, status } = connection;
  const name = getConnectionName(connection);
  if (status === 'unauthorized') {
    const message = source === 'hue' ? 'Pair the bridge again' : 'Enter a new token';
    return {
      key,
      color: 'danger',
      icon: 'key-outline',
      title: `${name} is unauthorized`,
      message,
      action: { type: 'reconnect', connection },
    };
  }
  if (status === 'ok' || (status === 'offline' && !isOnline)) return null;
  const message = source === 'hue' ? 'Check its power and your network' : "The LIFX cloud isn't answering";
  return {
    key,
    color: 'danger',
    icon: 'wifi-outline',
    title: `${name} is unreachable`,
    message,
    action: OPEN_LIGHTS_ACTION,
  };
}

function getUnreachableLightsBanner(input: HomeInput): BannerContent | null {
  const lights = getNextLights(input).filter((light) => !light.reachable && isConnectionUsable(light, input));
  if (lights.length === 0) return null;
  return {
    key: 'unreachableLights',
    color: 'warning',
    icon: 'bulb-outline',
    title: `${formatNames(lights.map((light) => light.name))} ${lights.length === 1 ? "isn't" : "aren't"} responding`,
    message: 'Is the wall switch on?',
    action: OPEN_LIGHTS_ACTION,
  };
}

function getOfflineBanner({ isOnline, connections, ifttt, settings }: HomeInput): BannerContent | null {
  if (isOnline) return null;
  const banner = {
    key: 'offline',
    color: 'warning',
    icon: 'cloud-offline-outline',
    title: 'Your phone is offline',
  } as const;
  if (settings.iftttOnlyMode) return { ...banner, message: 'IFTTT events need the internet' };
  if (connections.some(({ source }) => source === 'lifx'))
    return { ...banner, message: 'LIFX lights need the internet' };
  return { ...banner, message: `Hue still works on your Wi-Fi${ifttt.enabled ? ", but IFTTT doesn't" : ''}` };
}

/** Returns the banners, the most serious first. */
export function getHomeBanners(input: HomeInput): BannerContent[] {
  const { connections, isOnline, permissions, settings } = input;
  const failureBanner = getFailureBanner(input);
  const lightBanners = [
    ...connections.map((connection) => getConnectionBanner(connection, isOnline)),
    getNoLightsBanner(input),
    getUnreachableLightsBanner(input),
  ];
  return [
    failureBanner,
    ...lightBanners.filter((banner) => !settings.iftttOnlyMode && banner?.key !== failureBanner?.key),
    getOfflineBanner(input),
    ...PERMISSION_BANNERS.filter(({ key }) => !permissions[key]),
  ].filter((banner) => banner !== null);
}
