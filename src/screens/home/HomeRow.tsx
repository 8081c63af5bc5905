import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { Row } from '@/components/Row';

import type { RowContent } from './content/homeModel';
import { useHomeAction } from './useHomeAction';

export function HomeRow({ lightColor, action, button, ...rowProps }: Omit<RowContent, 'key'>): ReactNode {
  const handlePress = useHomeAction(action);
  const handleButtonPress = useHomeAction(button?.action);
  return (
    <Row
      leading={lightColor === undefined ? undefined : <ColorDot color={lightColor} />}
      action={
        button &&
        handleButtonPress && (
          <Button
            variant="text"
            label={button.label}
            accessibilityLabel={button.accessibilityLabel}
            onPress={handleButtonPress}
          />
        )
      }
      onPress={handlePress}
      {...rowProps}
    />
  );
}
