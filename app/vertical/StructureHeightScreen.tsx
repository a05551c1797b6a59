import type { ReactNode } from 'react';

import { CameraLayout } from '@/components/ar/CameraLayout';
import { LiveFigure } from '@/components/ar/LiveFigure';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Crosshair } from '@/components/vertical/Crosshair';
import type { Step } from '@/components/vertical/StepCard';
import { StepCard } from '@/components/vertical/StepCard';
import { ToolBanners } from '@/components/vertical/ToolBanners';
import { useStructureHeight } from '@/hooks/vertical/useStructureHeight';

const STEPS = {
  base: {
    diagram: 'aimAtBase',
    instruction: 'Stand close. Aim at the ground right under the top, and mark the base.',
  },
  stepBack: {
    diagram: 'aimAtTop',
    instruction: 'Walk back, about as far as it is tall. Then tilt up to the top.',
  },
  top: { diagram: 'aimAtTop', instruction: 'Aim at the very top, hold steady, and mark it.' },
} satisfies Record<string, Step>;

export function StructureHeightScreen(): ReactNode {
  const { status, tracking, refusal, captureBase, captureTop, discardBase } = useStructureHeight();
  const hasBase = status.step === 'top';
  return (
    <CameraLayout
      readout={<LiveFigure label="Height so far" valueM={status.heightM} rating={status} />}
      overlay={<Crosshair />}
      footer={
        <Row>
          {hasBase && <Button label="Redo base" onPress={discardBase} isFlexible />}
          <Button
            label={hasBase ? 'Mark top' : 'Mark base'}
            icon="crosshairs"
            variant="primary"
            isDisabled={!status.canMark}
            onPress={hasBase ? captureTop : captureBase}
            isFlexible
          />
        </Row>
      }
    >
      <ToolBanners tracking={tracking} refusal={refusal} />
      <StepCard {...STEPS[status.shouldStepBack ? 'stepBack' : status.step]} />
    </CameraLayout>
  );
}
