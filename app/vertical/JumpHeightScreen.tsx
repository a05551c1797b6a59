import type { ReactNode } from 'react';

import { CameraLayout } from '@/components/ar/CameraLayout';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Step } from '@/components/vertical/StepCard';
import { StepCard } from '@/components/vertical/StepCard';
import { ToolBanners } from '@/components/vertical/ToolBanners';
import { useSettings } from '@/hooks/app/useSettings';
import { useJumpHeight } from '@/hooks/vertical/useJumpHeight';
import type { JumpPhase } from '@/measure/vertical/jump/jumpSession';
import type { ScreenProps } from '@/types/navigation';

function getStep(phase: JumpPhase, hasHaptics: boolean): Step & { cue: string } {
  if (phase === 'unarmed') {
    const instruction = 'Tap Arm. Then hold the phone on your chest, with the camera facing out.';
    return { cue: 'Get set', diagram: 'standStill', instruction };
  }
  if (phase === 'baseline') {
    const instruction = hasHaptics
      ? 'Stand tall and keep still until the phone vibrates.'
      : 'Stand tall, keep still for a count of three, then jump.';
    return { cue: 'Keep still', diagram: 'standStill', instruction };
  }
  return { cue: 'Jump!', diagram: 'jump', instruction: 'Jump straight up. It ends when you land.' };
}

export function JumpHeightScreen({ route }: ScreenProps<'jumpHeight'>): ReactNode {
  const { phase, tracking, refusal, isArmed, toggleArmed } = useJumpHeight(
    route.params?.isRepeat ?? false,
  );
  const { cue, ...step } = getStep(phase, useSettings().haptics);
  return (
    <CameraLayout
      readout={
        <AppText variant="figure" color={isArmed ? 'mint' : 'text'} isCentered>
          {cue}
        </AppText>
      }
      banners={<ToolBanners tracking={tracking} refusal={refusal} />}
      footer={
        <Button
          label={isArmed ? 'Cancel' : 'Arm'}
          variant={isArmed ? 'secondary' : 'primary'}
          isDisabled={!isArmed && tracking.state !== 'ready'}
          onPress={toggleArmed}
        />
      }
    >
      <StepCard {...step} />
    </CameraLayout>
  );
}
