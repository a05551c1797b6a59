import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CameraLayout } from '@/components/ar/CameraLayout';
import { LiveFigure } from '@/components/ar/LiveFigure';
import { SessionButtons } from '@/components/ar/SessionButtons';
import { SessionDialogs } from '@/components/ar/SessionDialogs';
import { StartLayout } from '@/components/ar/StartLayout';
import { TrackingBanner } from '@/components/ar/TrackingBanner';
import { HeightProfile } from '@/components/sketch/HeightProfile';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { SizedView } from '@/components/ui/SizedView';
import { Stat } from '@/components/ui/Stat';
import { StepCard } from '@/components/vertical/StepCard';
import { metrics, palette, screenDrawingColors } from '@/constants/theme';
import { useFormatter } from '@/hooks/app/useFormatter';
import { useClimbGain } from '@/hooks/vertical/useClimbGain';
import { formatDuration } from '@/utils/units/formatter';

export function ClimbGainScreen(): ReactNode {
  const { status, tracking, guard, beginClimb, continueClimb, finishClimb } = useClimbGain();
  const { formatLength } = useFormatter();

  if (!tracking.hasStarted) {
    return (
      <StartLayout tracking={tracking} onStart={beginClimb}>
        <StepCard
          diagram="climb"
          instruction="Tap Start, then climb. Keep the phone at chest height all the way."
        />
      </StartLayout>
    );
  }

  const pausedMessage = tracking.needsRealignment
    ? 'Tracking restarted. Go back to where you stopped, and resume.'
    : 'Tracking paused.';
  return (
    <CameraLayout
      readout={
        <>
          <LiveFigure label="Up" valueM={status.gainUpM} rating={status} />
          <Row isSpread>
            <Stat label="Down" value={formatLength(status.gainDownM)} isMain />
            <Stat label="Time" value={formatDuration(status.elapsedMs / 1000)} />
          </Row>
        </>
      }
      banners={
        <>
          <TrackingBanner tracking={tracking}>
            {tracking.state === 'paused' && <Banner tone="warning" message={pausedMessage} />}
          </TrackingBanner>
          <SizedView style={styles.profile}>
            {(size) => (
              <HeightProfile points={status.profile} size={size} colors={screenDrawingColors} />
            )}
          </SizedView>
        </>
      }
      footer={
        <SessionButtons
          tracking={tracking}
          onCancel={guard.requestDiscard}
          onResume={continueClimb}
          onFinish={finishClimb}
        />
      }
    >
      <SessionDialogs activity="climb" tracking={tracking} guard={guard} onFinish={finishClimb} />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  profile: {
    height: 110,
    marginTop: 'auto',
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.well,
  },
});
