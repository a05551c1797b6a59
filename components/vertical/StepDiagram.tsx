import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Stroke } from '@/components/sketch/Stroke';
import { metrics, palette } from '@/constants/theme';

/** A figure 30 units tall with its feet at `x`, `y`, holding a phone to the right. */
function drawPerson(x: number, y: number, arm = 'l5 4l4-2'): string {
  return `M${x - 4} ${y}l4-12l4 12m-4-12v-10${arm}M${x} ${y - 25}a3 3 0 1 0-.1 0`;
}

const GROUND = 'M8 68H72';
const TREE = 'M60 68V54m-10 0h20L60 12Z';

// Paths in an 80 by 80 box. `highlight` is what the step is about.
const DIAGRAMS = {
  aimAtBase: {
    scene: GROUND + TREE,
    person: drawPerson(28, 68),
    highlight: 'M40 50L58 66m-7 0h7v-7',
  },
  aimAtTop: {
    scene: GROUND + TREE,
    person: drawPerson(14, 68),
    highlight: 'M26 45L56 14m-7 0h7v7',
  },
  findFloor: { scene: GROUND, person: drawPerson(20, 68), highlight: 'M32 50L40 68H66Z' },
  holdAtHeight: {
    scene: `${GROUND}M46 34H72`,
    person: drawPerson(32, 68, 'l6-4l4-7'),
    highlight: 'M58 39V63m-4-20l4-4l4 4m-8 16l4 4l4-4',
  },
  standStill: {
    scene: GROUND,
    person: drawPerson(28, 68, 'l3 7l3-3'),
    highlight: 'M37 45v8M57 20a11 11 0 1 0 .1 0M57 25v6l4 3M53 14h8',
  },
  jump: {
    scene: GROUND,
    person: drawPerson(32, 48, 'l3 7l3-3'),
    highlight: 'M54 62V24m-6 6l6-6l6 6',
  },
  climb: {
    scene: 'M8 68H30V58H44V48H58V38H72',
    person: drawPerson(19, 68),
    highlight: 'M34 42L62 20m-8-1l8 1l-1 8',
  },
};

export type DiagramName = keyof typeof DIAGRAMS;

export function StepDiagram({ name }: { name: DiagramName }): ReactNode {
  const { scene, person, highlight } = DIAGRAMS[name];
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={metrics.tileSize} height={metrics.tileSize} viewBox="0 0 80 80">
        <Stroke data={scene} color="outline" width={2} />
        <Stroke data={person} color="text" width={2.5} />
        <Stroke data={highlight} color="mint" width={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: metrics.innerCornerRadius, backgroundColor: palette.well },
});
