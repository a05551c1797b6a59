import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Tracking } from '@/hooks/ar/useTracking';

import { CameraLayout } from './CameraLayout';
import { TrackingBanner } from './TrackingBanner';

interface StartLayoutProps {
  tracking: Tracking;
  hasInvalidInput?: boolean;
  onStart(): void;
  children: ReactNode;
}

export function StartLayout({
  tracking,
  hasInvalidInput,
  onStart,
  children,
}: StartLayoutProps): ReactNode {
  const isDisabled = tracking.state !== 'ready' || hasInvalidInput;
  return (
    <CameraLayout
      banners={
        <TrackingBanner tracking={tracking}>
          <Banner tone="success" message="Ready" />
        </TrackingBanner>
      }
      footer={
        <Button
          label="Start"
          icon="play"
          variant="primary"
          isDisabled={isDisabled}
          onPress={onStart}
        />
      }
    >
      {children}
    </CameraLayout>
  );
}
