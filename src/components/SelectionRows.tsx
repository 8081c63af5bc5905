import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { SwitchIndicator } from './Switch';

const INDICATOR_SIZE = 26;

type SelectionRowProps = Omit<
  RowProps,
  'value' | 'trailing' | 'chevron' | 'onPress' | 'role' | 'aria-checked'
>;

interface ToggleRowProps extends SelectionRowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

interface RadioRowProps extends SelectionRowProps {
  selected: boolean;
  onSelect: () => void;
}

function ToggleRow({
  value,
  onValueChange,
  ...rowProps
}: ToggleRowProps & Pick<RowProps, 'role' | 'trailing'>): ReactNode {
  return (
    <Row
      aria-checked={value}
      chevron={false}
      haptic="toggle"
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}

export function SwitchRow(props: ToggleRowProps): ReactNode {
  return <ToggleRow role="switch" trailing={<SwitchIndicator value={props.value} />} {...props} />;
}

export function CheckboxRow(props: ToggleRowProps): ReactNode {
  const indicator = (
    <Icon
      name={props.value ? 'checkbox' : 'square-outline'}
      color={props.value ? 'accent' : 'disabled'}
      size={INDICATOR_SIZE}
    />
  );
  return <ToggleRow role="checkbox" trailing={indicator} {...props} />;
}

export function RadioRow({ selected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  const indicator = (
    <Icon
      name={selected ? 'radio-button-on' : 'radio-button-off'}
      color={selected ? 'accent' : 'disabled'}
      size={INDICATOR_SIZE}
    />
  );
  return (
    <ToggleRow
      role="radio"
      trailing={indicator}
      value={selected}
      onValueChange={() => onSelect()}
      {...rowProps}
    />
  );
}
