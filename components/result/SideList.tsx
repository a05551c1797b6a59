import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { AdjustmentsModel } from '@/hooks/result/useAdjustments';
import type { Outline, Side } from '@/types/outline';
import { describeEdgeOffset } from '@/utils/describe/figures';

const PAGE_SIZE = 20;

export function SideList({
  outline,
  model,
}: {
  outline: Outline;
  model: AdjustmentsModel;
}): ReactNode {
  const formatter = useFormatter();
  const [visibleCount, setVisibleCount] = useState(0);
  const { sides, isClosed } = outline;
  const showMore = (): void => setVisibleCount(visibleCount + PAGE_SIZE);

  if (visibleCount === 0) {
    const description = isClosed ? 'Leave out a gate, or offset one side' : 'Leave out a gate';
    return <ListRow label={`${sides.length} sides`} description={description} onPress={showMore} />;
  }

  function describeState({ isGap, offsetM }: Side): string {
    const state = isGap ? 'Gap, left out' : 'Counted';
    return offsetM === 0 ? state : `${state}\n${describeEdgeOffset(offsetM, formatter)}`;
  }

  return (
    <>
      {sides.slice(0, visibleCount).map((side, index) => (
        <View key={side.anchorSeq} style={styles.side}>
          <View style={styles.switch}>
            <ListRow
              label={`Side ${index + 1}: ${formatter.formatLength(side.lengthM)}`}
              description={describeState(side)}
              isOn={!side.isGap}
              onPress={() => model.toggleGap(side)}
            />
          </View>
          {isClosed && (
            <IconButton
              icon="arrow-expand-horizontal"
              label={`Edge offset for side ${index + 1}`}
              color="link"
              onPress={() => model.setOffsetTarget(side)}
            />
          )}
        </View>
      ))}
      {visibleCount < sides.length && <Button label="Show more sides" onPress={showMore} />}
    </>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', alignItems: 'center' },
  switch: { flex: 1 },
});
