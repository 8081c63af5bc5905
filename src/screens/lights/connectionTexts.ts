import type { ColorName } from '@/constants/theme';
import type { Connection, LightSource } from '@/domain/connection';

interface SourceTexts {
  reconnectLabel: string;
  removeLabel: string;
  unauthorized: { title: string; message: string };
  unreachable: { title: string; message: string };
  empty: { title: string; message: string };
}

export const SOURCE_TEXTS: Record<LightSource, SourceTexts> = {
  hue: {
    reconnectLabel: 'Pair again',
    removeLabel: 'Remove bridge',
    unauthorized: { title: 'Pair this bridge again', message: 'It no longer accepts Foredawn' },
    unreachable: { title: "Can't reach this bridge", message: 'Check its power and your Wi-Fi' },
    empty: { title: 'No lights on this bridge', message: 'Add them in the Hue app' },
  },
  lifx: {
    reconnectLabel: 'Replace token',
    removeLabel: 'Remove account',
    unauthorized: { title: 'Enter a new token', message: 'LIFX no longer accepts the saved one' },
    unreachable: { title: "Can't reach LIFX", message: 'Check your internet connection' },
    empty: { title: 'No LIFX lights yet', message: 'Add them in the LIFX app' },
  },
};

export const STATUS_LABELS: Record<Connection['status'] | 'refreshing', { label: string; color: ColorName }> =
  {
    ok: { label: 'Connected', color: 'success' },
    unreachable: { label: 'Unreachable', color: 'warning' },
    offline: { label: 'Offline', color: 'warning' },
    unauthorized: { label: 'Unauthorized', color: 'danger' },
    refreshing: { label: 'Refreshing…', color: 'textSecondary' },
  };
