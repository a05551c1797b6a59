import type { ReactNode } from 'react';

import { LiveFigure } from '@/components/ar/LiveFigure';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/hooks/app/useFormatter';
import { useStaggeredUpdates } from '@/hooks/walk/useStaggeredUpdates';
import type { WalkStore } from '@/hooks/walk/useWalk';
import { getWalkStatus } from '@/measure/walk/walkStatus';
import { formatDuration } from '@/utils/units/formatter';

export function WalkFigure({ store }: { store: WalkStore }): ReactNode {
  const status = useStaggeredUpdates(store, 'figure', getWalkStatus);
  return <LiveFigure label="Walked" valueM={status.runningLengthM} rating={status} />;
}

export function WalkStats({ store }: { store: WalkStore }): ReactNode {
  const { formatLength } = useFormatter();
  const status = useStaggeredUpdates(store, 'stats', getWalkStatus);
  const pathEndM = status.distanceToPathEndM;
  return (
    <Row isSpread>
      <Stat label="Time" value={formatDuration(status.elapsedS)} />
      {pathEndM !== null && <Stat label="To path end" value={formatLength(pathEndM)} />}
      {pathEndM === null && store.session.mode === 'loop' && (
        <Stat label="To start" value={formatLength(status.distanceToStartM)} />
      )}
      <Stat label="Points" value={String(status.pointCount)} />
    </Row>
  );
}
