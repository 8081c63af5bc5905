import type { ReactNode } from 'react';

import type { LightTarget } from '@/domain/light';
import { canShowSunrise } from '@/domain/targetExpansion';
import { formatCount, joinDetails } from '@/hooks/textFormat';

import { Row, type RowProps } from './Row';
import { CheckboxRow } from './SelectionRows';

const KIND_ICONS = { room: 'bed-outline', group: 'grid-outline', light: 'bulb-outline' } as const;

type TargetAppearance = Pick<RowProps, 'subtitle' | 'subtitleColor' | 'icon' | 'iconColor'>;

function getGroupAppearance({ kind, memberRemoteIds }: LightTarget): TargetAppearance {
  const kindName = kind === 'room' ? 'Room' : 'Group';
  return { subtitle: joinDetails(kindName, formatCount(memberRemoteIds.length, 'light')) };
}

function getLightAppearance({ lightType, minKelvin, maxKelvin }: LightTarget): TargetAppearance {
  switch (lightType) {
    case 'colorTemperature':
      return { subtitle: 'White · no twilight or red', iconColor: 'text' };
    case 'dimmable':
      return { subtitle: 'Dimmable · brightness only', iconColor: 'text' };
    default:
      return { subtitle: `Colour · ${minKelvin}–${maxKelvin} K` };
  }
}

function getWarningAppearance(subtitle: string): TargetAppearance {
  return { subtitle, subtitleColor: 'warning', iconColor: 'disabled' };
}

function getAppearance(target: LightTarget): TargetAppearance {
  if (target.missing) return getWarningAppearance('No longer available. Choose another.');
  if (target.kind !== 'light') return getGroupAppearance(target);
  if (target.lightType === 'onOff')
    return { subtitle: "On/off only · can't show a sunrise", icon: 'power-outline', iconColor: 'disabled' };
  if (!target.reachable) return getWarningAppearance('Not responding. Is it switched on?');
  return getLightAppearance(target);
}

interface TargetRowProps {
  target: LightTarget;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A light, group or room. One that cannot show a sunrise has a checkbox only until it is unchecked. */
export function TargetRow({ target, value, onValueChange }: TargetRowProps): ReactNode {
  const rowProps = { title: target.name, icon: KIND_ICONS[target.kind], ...getAppearance(target) };
  return value || canShowSunrise(target) ? (
    <CheckboxRow {...rowProps} value={value} onValueChange={onValueChange} />
  ) : (
    <Row {...rowProps} titleColor="textSecondary" />
  );
}
