import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';

interface MenuItem extends Pick<RowProps, 'icon' | 'title' | 'disabled'> {
  destructive?: boolean;
  onPress: () => void;
}

interface MenuButtonProps {
  title: string;
  message?: string;
  items: MenuItem[];
}

/** An overflow button that opens a dialog of actions. A press on an item closes the dialog. */
export function MenuButton({ title, message, items }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  function renderItem({ destructive, onPress, ...rowProps }: MenuItem): ReactNode {
    const color = destructive ? 'danger' : undefined;
    function handlePress(): void {
      closeMenu();
      onPress();
    }
    return (
      <Row
        key={rowProps.title}
        grouped
        chevron={false}
        iconColor={color}
        titleColor={color}
        onPress={handlePress}
        {...rowProps}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={sizes.smallIcon}
        color="textSecondary"
        accessibilityLabel={`Options for ${title}`}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={title}
        message={message}
        onDismiss={closeMenu}
        actions={<Button variant="text" color="textBody" label="Close" onPress={closeMenu} />}
      >
        <View style={styles.items}>{items.map(renderItem)}</View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -spacing.lg },
});
