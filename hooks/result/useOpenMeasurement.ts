import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { buildOutline } from '@/measure/outline/buildOutline';
import type { PathAnalysis } from '@/measure/outline/pathAnalysis';
import { getPathAnalysis } from '@/measure/walk/analysisCache';
import { findMeasurement } from '@/storage/measurementStore';
import type { Measurement, PathPoint, WalkDetails } from '@/types/measurement';
import type { Outline } from '@/types/outline';

export interface OpenWalk {
  id: string;
  walk: WalkDetails;
  analysis: PathAnalysis;
  outline: Outline;
}

export interface OpenMeasurement {
  measurement: Measurement;
  /** Null if the path cannot be read. */
  points: readonly PathPoint[] | null;
  /** Null unless the measurement is a line or loop with a readable path. */
  openWalk: OpenWalk | null;
}

/** Null while the path loads, and after the measurement is deleted. */
export function useOpenMeasurement(id: string): OpenMeasurement | null {
  const { measurementStore } = useAppEnvironment();
  const measurement = useStore(measurementStore, (state) => findMeasurement(state, id));
  const [points, setPoints] = useState<OpenMeasurement['points']>();

  useEffect(() => {
    void measurementStore.getState().loadPoints(id).then(setPoints);
  }, [id, measurementStore]);

  const walk = measurement?.walk;
  const { adjustments, scaleFactor = 1 } = walk ?? {};
  const analysis = walk && points ? getPathAnalysis(points, walk.closure) : null;
  const outline = useMemo(
    () => (analysis && adjustments ? buildOutline(analysis, adjustments, scaleFactor) : null),
    [analysis, adjustments, scaleFactor],
  );
  if (!measurement || points === undefined) return null;
  const openWalk = walk && analysis && outline ? { id, walk, analysis, outline } : null;
  return { measurement, points, openWalk };
}
