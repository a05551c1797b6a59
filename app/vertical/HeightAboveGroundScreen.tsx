import type { ReactNode } from 'react';

import { CameraLayout } from '@/components/ar/CameraLayout';
import { LiveFigure } from '@/components/ar/LiveFigure';
import { Button } from '@/components/ui/Button';
import { StepCard } from '@/components/vertical/StepCard';
import { ToolBanners } from '@/components/vertical/ToolBanners';
import { useHeightAboveGround } from '@/hooks/vertical/useHeightAboveGround';

export function HeightAboveGroundScreen(): ReactNode {
  const { status, tracking, refusal, captureHeight } = useHeightAboveGround();
  return (
    <CameraLayout
      readout={<LiveFigure label="Above the floor" valueM={status.heightM} rating={status} />}
      banners={<ToolBanners tracking={tracking} refusal={refusal} />}
      footer={
        <Button
          label="Capture height"
          variant="primary"
          isDisabled={!status.isSteady}
          onPress={captureHeight}
        />
      }
    >
      {status.heightM === null ? (
        <StepCard
          diagram="findFloor"
          instruction="No floor yet. Stand up, point the camera down and sweep it slowly."
        />
      ) : (
        <StepCard
          diagram="holdAtHeight"
          instruction="Hold the camera lens level with what you are measuring, and keep still."
        />
      )}
    </CameraLayout>
  );
}
