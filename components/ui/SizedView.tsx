import type { ReactNode } from 'react';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';

import type { Size } from '@/types/geometry';

interface SizedViewProps {
  style: StyleProp<ViewStyle>;
  children(size: Size): ReactNode;
}

/** Renders its children once it has a size, for drawings that lay themselves out. */
export function SizedView({ style, children }: SizedViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size.width > 0 && size.height > 0 && children(size)}
    </View>
  );
}
