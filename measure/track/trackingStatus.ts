import type { SessionState, TrackedSession } from './trackedSession';
import { canResumeSession, getNormalPosition, hasReachedTimeLimit } from './trackedSession';

export type TrackingIssue = 'findingSurfaces' | 'tooDark' | 'fewFeatures' | 'tooFast' | 'lost';

/** An immutable snapshot of what every live screen shows about tracking. */
export interface TrackingStatus {
  state: SessionState;
  /** Null while tracking is normal. */
  issue: TrackingIssue | null;
  hasStarted: boolean;
  canResume: boolean;
  needsRealignment: boolean;
  hasRecoveryTimedOut: boolean;
  hasReachedTimeLimit: boolean;
}

function getTrackingIssue(session: TrackedSession): TrackingIssue | null {
  if (session.state === 'lost') return 'lost';
  if (getNormalPosition(session)) return null;
  switch (session.pose?.reason) {
    case 'insufficientLight':
      return 'tooDark';
    case 'insufficientFeatures':
      return 'fewFeatures';
    case 'excessiveMotion':
      return 'tooFast';
    default:
      return session.state === 'walking' ? 'fewFeatures' : 'findingSurfaces';
  }
}

export function getTrackingStatus(session: TrackedSession): TrackingStatus {
  return {
    state: session.state,
    issue: getTrackingIssue(session),
    hasStarted: session.state !== 'idle' && session.state !== 'ready',
    canResume: canResumeSession(session),
    needsRealignment: session.needsRealignment,
    hasRecoveryTimedOut: session.hasRecoveryTimedOut,
    hasReachedTimeLimit: hasReachedTimeLimit(session),
  };
}
