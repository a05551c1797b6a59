import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Tracking } from '@/hooks/ar/useTracking';

import { ArStage } from './ArStage';
import { TrackingBanner } from './TrackingBanner';

interface StartStageProps {
  tracking: Tracking;
  hasInvalidInput?: boolean;
  onStart(): void;
  children: ReactNode;
}

export function StartStage({
  tracking,
  hasInvalidInput,
  onStart,
  children,
}: StartStageProps): ReactNode {
  const isDisabled = tracking.state !== 'ready' || hasInvalidInput;
  return (
    <ArStage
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
    </ArStage>
  );
}
