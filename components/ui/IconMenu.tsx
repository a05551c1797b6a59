import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { metrics, space } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconButtonProps } from './IconButton';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  isSelected?: boolean;
}

interface IconMenuProps extends Omit<IconButtonProps, 'onPress'> {
  items: MenuItem[];
}

export function IconMenu({ items, ...buttonProps }: IconMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { width } = useWindowDimensions();

  // Paper's own handler closes the menu, but also lets the press leave the app.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const anchor = <IconButton {...buttonProps} onPress={() => setIsOpen(true)} />;
  // Every list card has a menu, so a closed one is only its button.
  if (!isOpen) return anchor;

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <Menu visible anchor={anchor} onDismiss={() => setIsOpen(false)} contentStyle={styles.menu}>
      <View role="menu" aria-label={buttonProps.label} style={{ maxWidth: width - space.huge }}>
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="menuitem"
            aria-label={item.isSelected ? `${item.label}, selected` : item.label}
            onPress={() => selectItem(item)}
            style={styles.item}
          >
            <Icon name={item.icon} color="muted" />
            <AppText style={styles.label}>{item.label}</AppText>
            {item.isSelected && <Icon name="check" color="mint" />}
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: metrics.cornerRadius },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.compact,
    paddingHorizontal: space.regular,
  },
  label: { flexGrow: 1 },
});
