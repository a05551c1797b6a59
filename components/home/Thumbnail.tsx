import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Stroke } from '@/components/sketch/Stroke';
import { Icon } from '@/components/ui/Icon';
import { KIND_ICONS } from '@/constants/icons';
import { metrics, palette, space } from '@/constants/theme';
import { THUMBNAIL_SIZE } from '@/measure/thumbnail';
import type { Measurement } from '@/types/measurement';

const MARGIN = 28;
const VIEW_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`;

export function Thumbnail({ kind, thumbnail }: Pick<Measurement, 'kind' | 'thumbnail'>): ReactNode {
  if (thumbnail.length === 0) {
    return (
      <View style={styles.tile}>
        <Icon name={KIND_ICONS[kind]} size={40} color="mint" />
      </View>
    );
  }
  return (
    <View style={styles.tile}>
      <Svg width={metrics.tileSize} height={metrics.tileSize} viewBox={VIEW_BOX}>
        <Stroke data={`M${thumbnail.join(' ')}`} color="mint" width={5} />
      </Svg>
      <View style={styles.kind}>
        <Icon name={KIND_ICONS[kind]} size={16} color="muted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: metrics.tileSize,
    height: metrics.tileSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.innerCornerRadius,
    backgroundColor: palette.well,
  },
  kind: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingTop: space.tiny,
    paddingLeft: space.tiny,
    borderTopLeftRadius: space.small,
    backgroundColor: palette.card,
  },
});
