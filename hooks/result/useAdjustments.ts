import { useState } from 'react';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { setSideGap, setSideOffset } from '@/measure/outline/sideAdjustments';
import { computeWalkFigures, explainOffsetRefusal } from '@/measure/walk/walkFigures';
import type { Adjustments } from '@/types/measurement';
import type { Side } from '@/types/outline';

import type { OpenWalk } from './useOpenMeasurement';

const LAST_SIDE_MESSAGE = 'At least one side has to count.';

export interface AdjustmentsModel {
  /** Why the last change was refused. */
  refusal: string | null;
  /** What the offset dialog edits. Null while it is closed. */
  offsetTarget: Side | 'allSides' | null;
  setOffsetTarget(target: Side | 'allSides' | null): void;
  applyOffset(offsetM: number): void;
  applyChanges(changes: Partial<Adjustments>): boolean;
  toggleGap(side: Side): void;
}

export function useAdjustments({ id, walk, analysis, outline }: OpenWalk): AdjustmentsModel {
  const { updateMeasurement } = useAppEnvironment().measurementStore.getState();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [offsetTarget, setOffsetTarget] = useState<AdjustmentsModel['offsetTarget']>(null);

  function applyChanges(changes: Partial<Adjustments>): boolean {
    const adjustments = { ...walk.adjustments, ...changes };
    const figures = computeWalkFigures(analysis, { ...walk, adjustments });
    if (!figures) {
      setRefusal(explainOffsetRefusal(analysis));
      return false;
    }
    setRefusal(null);
    void updateMeasurement(id, figures);
    return true;
  }

  return {
    refusal,
    offsetTarget,
    applyChanges,
    setOffsetTarget(target) {
      setRefusal(null);
      setOffsetTarget(target);
    },
    applyOffset(offsetM) {
      if (!offsetTarget) return;
      const ownOffsetM = offsetM === walk.adjustments.edgeOffsetM ? null : offsetM;
      const changes =
        offsetTarget === 'allSides'
          ? { edgeOffsetM: offsetM }
          : setSideOffset(analysis, walk.adjustments, offsetTarget.anchorSeq, ownOffsetM);
      if (applyChanges(changes)) setOffsetTarget(null);
    },
    toggleGap({ anchorSeq, isGap }) {
      const hasOtherSide = outline.sides.some(
        (side) => !side.isGap && side.anchorSeq !== anchorSeq,
      );
      if (isGap || hasOtherSide)
        applyChanges(setSideGap(analysis, walk.adjustments, anchorSeq, !isGap));
      else setRefusal(LAST_SIDE_MESSAGE);
    },
  };
}
