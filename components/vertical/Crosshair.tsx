import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Stroke } from '@/components/sketch/Stroke';

const DATA = 'M32 4v18m0 20v18M4 32h18m20 0h18M32 32h.1';

export function Crosshair(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Svg width={64} height={64}>
        <Stroke data={DATA} color="well" width={7} />
        <Stroke data={DATA} color="text" width={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
