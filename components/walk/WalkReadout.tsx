import type { ReactNode } from 'react';

import { LiveFigure } from '@/components/ar/LiveFigure';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/hooks/app/useFormatter';
import { useStaggeredUpdates } from '@/hooks/walk/useStaggeredUpdates';
import type { WalkStore } from '@/hooks/walk/useWalk';
import type { WalkStatus } from '@/measure/walk/walkStatus';
import { formatDuration } from '@/utils/units/formatter';

function readStatus(store: WalkStore): WalkStatus {
  return store.getState().status;
}

export function WalkFigure({ store }: { store: WalkStore }): ReactNode {
  const status = useStaggeredUpdates(store, 'figure', readStatus);
  return <LiveFigure label="Walked" valueM={status.runningLengthM} rating={status} />;
}

export function WalkStats({ store }: { store: WalkStore }): ReactNode {
  const { formatLength } = useFormatter();
  const status = useStaggeredUpdates(store, 'stats', readStatus);
  // Guidance needs no more than decimetres, and reads 0 on arrival.
  const formatDistance = (distanceM: number): string => formatLength(Number(distanceM.toFixed(1)));
  const pathEndM = status.distanceToPathEndM;
  return (
    <Row isSpread>
      <Stat label="Time" value={formatDuration(status.elapsedS)} />
      {pathEndM !== null && <Stat label="To path end" value={formatDistance(pathEndM)} />}
      {pathEndM === null && store.session.mode === 'loop' && (
        <Stat label="To start" value={formatDistance(status.distanceToStartM)} />
      )}
      <Stat label="Points" value={String(status.pointCount)} />
    </Row>
  );
}
