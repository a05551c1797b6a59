import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CameraLayout } from '@/components/ar/CameraLayout';
import { SessionButtons } from '@/components/ar/SessionButtons';
import { SessionDialogs } from '@/components/ar/SessionDialogs';
import { ISSUE_BANNERS, TrackingBanner } from '@/components/ar/TrackingBanner';
import type { BannerProps } from '@/components/ui/Banner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SizedView } from '@/components/ui/SizedView';
import { PathInset } from '@/components/walk/PathInset';
import { WalkOverlay } from '@/components/walk/WalkOverlay';
import { WalkPromptDialog } from '@/components/walk/WalkPromptDialog';
import { WalkFigure, WalkStats } from '@/components/walk/WalkReadout';
import { useSettings } from '@/hooks/app/useSettings';
import type { Tracking } from '@/hooks/ar/useTracking';
import type { LiveWalkModel } from '@/hooks/walk/useLiveWalk';
import { useLiveWalk } from '@/hooks/walk/useLiveWalk';
import type { Walk } from '@/hooks/walk/useWalk';

const UNDO_LABELS = { metric: 'Undo last 2 m', imperial: 'Undo last 6½ ft' };

function getGuidance(tracking: Tracking, model: LiveWalkModel): BannerProps | null {
  if (tracking.state === 'paused') {
    const message = tracking.needsRealignment
      ? 'Tracking restarted. Go back to where the path ended, face the way you were walking, and resume.'
      : 'Tracking paused. Resume at the end of the path.';
    return { tone: 'warning', message };
  }
  if (model.isTooFast) return ISSUE_BANNERS.tooFast;
  if (model.canCloseLoop)
    return { tone: 'success', message: 'Close loop: tap Finish at the start.' };
  return null;
}

export function LiveWalkScreen({ walk }: { walk: Walk }): ReactNode {
  const { store, tracking } = walk;
  const { unitSystem } = useSettings();
  const model = useLiveWalk(walk);
  const guidance = getGuidance(tracking, model);
  return (
    <CameraLayout
      readout={<WalkFigure store={store} />}
      overlay={
        <SizedView style={StyleSheet.absoluteFill}>
          {(size) => <WalkOverlay store={store} size={size} />}
        </SizedView>
      }
      banners={
        <>
          <TrackingBanner tracking={tracking}>
            {guidance && <Banner {...guidance} />}
          </TrackingBanner>
          <PathInset store={store} />
        </>
      }
      footer={
        <SessionButtons
          tracking={tracking}
          onCancel={model.guard.requestDiscard}
          onResume={model.requestResume}
          onFinish={model.requestFinish}
        />
      }
    >
      <WalkStats store={store} />
      <Row>
        <Button
          label={UNDO_LABELS[unitSystem]}
          isDisabled={!model.canUndo}
          onPress={model.undoStretch}
          isFlexible
        />
        <Button
          label={model.cornerCount > 0 ? `Mark corner ${model.cornerCount + 1}` : 'Mark corner'}
          icon="map-marker-plus"
          isDisabled={tracking.state !== 'walking'}
          onPress={model.addCorner}
          isFlexible
        />
      </Row>
      {model.prompt ? (
        <WalkPromptDialog walk={walk} model={model} />
      ) : (
        <SessionDialogs
          activity="walk"
          tracking={tracking}
          guard={model.guard}
          onFinish={model.requestFinish}
        />
      )}
    </CameraLayout>
  );
}
