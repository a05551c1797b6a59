import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Makes the row a switch. Without it, the row opens something. */
  isOn?: boolean;
  onPress(): void;
}

export function ListRow({ label, description, leading, isOn, onPress }: ListRowProps): ReactNode {
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {isSwitch ? (
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={48}
          color={isOn ? 'mint' : 'muted'}
        />
      ) : (
        <Icon name="chevron-right" color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.compact },
  text: { flex: 1 },
});
