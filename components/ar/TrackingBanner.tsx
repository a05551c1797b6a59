import type { ReactNode } from 'react';

import type { BannerProps } from '@/components/ui/Banner';
import { Banner } from '@/components/ui/Banner';
import type { Tracking } from '@/hooks/ar/useTracking';
import type { TrackingIssue } from '@/measure/track/trackingStatus';
import type { ArFailureCause } from '@/types/arSession';

export const ISSUE_BANNERS: Record<TrackingIssue, BannerProps> = {
  findingSurfaces: { tone: 'info', message: 'Finding surfaces…' },
  tooDark: { tone: 'warning', message: 'Too dark. Uncover the camera or find more light.' },
  fewFeatures: { tone: 'warning', message: 'Tracking is weak. Point at ground with more detail.' },
  tooFast: { tone: 'warning', message: 'Too fast. Slow down.' },
  lost: { tone: 'error', message: 'Tracking lost. Stand still and uncover the camera.' },
};

const FAILURE_MESSAGES: Record<ArFailureCause, string> = {
  unsupported: "This device can't track motion for measuring.",
  installRequired: 'Install Google Play Services for AR from the Play Store.',
  updateRequired: 'Update Google Play Services for AR in the Play Store.',
  cameraDenied: 'Camera access is off. Turn it on in system settings.',
  cameraUnavailable: "The camera isn't available. Close other apps that use it.",
  trackingFailed: 'Motion tracking stopped.',
};

interface TrackingBannerProps {
  tracking: Tracking;
  /** Shown instead while tracking is normal. */
  children?: ReactNode;
}

export function TrackingBanner({ tracking, children }: TrackingBannerProps): ReactNode {
  const { failure, issue, state, restartTracking } = tracking;
  if (failure) {
    const action = { label: 'Try again', onPress: restartTracking };
    return <Banner tone="error" message={FAILURE_MESSAGES[failure]} action={action} />;
  }
  if (state === 'paused' && issue === 'findingSurfaces') {
    // ARKit can stay in relocalisation indefinitely.
    const action = { label: 'Restart tracking', onPress: restartTracking };
    const message = 'Tracking paused. Point the camera at where you stopped.';
    return <Banner tone="warning" message={message} action={action} />;
  }
  return issue ? <Banner {...ISSUE_BANNERS[issue]} /> : children;
}
