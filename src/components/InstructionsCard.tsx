import { type ReactNode, useState } from 'react';

import { sizes } from '@/constants/theme';

import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { NumberedSteps } from './NumberedSteps';
import { Row } from './Row';

export interface Instructions {
  title: string;
  steps: readonly string[];
}

interface InstructionsCardProps extends Instructions {
  icon: IconName;
  subtitle?: string;
  initiallyExpanded?: boolean;
  /** A `grouped` row below the steps. */
  children?: ReactNode;
}

/** A row that expands to show numbered steps. */
export function InstructionsCard({
  steps,
  initiallyExpanded = false,
  children,
  ...rowProps
}: InstructionsCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  return (
    <Card padded={false}>
      <Row
        {...rowProps}
        aria-expanded={isExpanded}
        chevron={false}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
            size={sizes.smallIcon}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          <NumberedSteps steps={steps} />
          {!!children && <Divider />}
          {children}
        </>
      )}
    </Card>
  );
}
