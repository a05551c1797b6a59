import type { FrameReport } from '@/types/arTracker';

export type Platform = 'ARKit' | 'ARCore';

export type Condition =
  'normal' | 'notAvailable' | 'initializing' | 'resuming' | 'shaken' | 'covered' | 'dark';

/** What each platform reports under each condition. */
export const CONDITION_REPORTS: Record<
  Platform,
  Record<Condition, Pick<FrameReport, 'state' | 'reason' | 'ambientLumens'>>
> = {
  ARKit: {
    normal: { state: 'normal', reason: 'none', ambientLumens: 1000 },
    notAvailable: { state: 'notAvailable', reason: 'none' },
    initializing: { state: 'limited', reason: 'initializing' },
    resuming: { state: 'limited', reason: 'relocalizing' },
    shaken: { state: 'limited', reason: 'excessiveMotion', ambientLumens: 1000 },
    covered: { state: 'limited', reason: 'insufficientFeatures', ambientLumens: 600 },
    dark: { state: 'limited', reason: 'insufficientFeatures', ambientLumens: 20 },
  },
  ARCore: {
    normal: { state: 'TRACKING', reason: 'NONE' },
    notAvailable: { state: 'PAUSED', reason: 'BAD_STATE' },
    initializing: { state: 'PAUSED', reason: 'NONE' },
    resuming: { state: 'PAUSED', reason: 'NONE' },
    shaken: { state: 'PAUSED', reason: 'EXCESSIVE_MOTION' },
    covered: { state: 'PAUSED', reason: 'INSUFFICIENT_FEATURES' },
    dark: { state: 'PAUSED', reason: 'INSUFFICIENT_LIGHT' },
  },
};
