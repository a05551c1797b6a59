import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LiveFigure } from '@/components/ar/LiveFigure';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { WalkStore } from '@/hooks/walk/useWalk';
import { formatDuration } from '@/utils/units/formatter';

export function WalkFigure({ store }: { store: WalkStore }): ReactNode {
  const { status } = useStore(store);
  return <LiveFigure label="Walked" valueM={status.runningLengthM} rating={status} />;
}

export function WalkStats({ store }: { store: WalkStore }): ReactNode {
  const { formatLength } = useFormatter();
  const { status, tracking } = useStore(store);
  const pathEndM = tracking.state === 'paused' ? status.distanceToPathEndM : null;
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
