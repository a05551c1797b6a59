import type { ReactNode } from 'react';

import { CalibrationCard } from '@/components/settings/CalibrationCard';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { QuantityField } from '@/components/ui/QuantityField';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { PhoneCheckModel } from '@/hooks/settings/usePhoneCheck';
import { usePhoneCheck } from '@/hooks/settings/usePhoneCheck';
import { CALIBRATION_WALK_COUNT } from '@/measure/calibration';
import type { ScreenProps } from '@/types/navigation';

function renderActions(model: PhoneCheckModel, walkCount: number): ReactNode {
  const { calibration, applyCorrection } = model;
  if (walkCount < CALIBRATION_WALK_COUNT) {
    return (
      <Button
        label={`Walk the tape (${walkCount + 1} of ${CALIBRATION_WALK_COUNT})`}
        variant="primary"
        isDisabled={model.tapedLength.value === null}
        onPress={model.walkTape}
      />
    );
  }
  return (
    <Row>
      <Button label="Start over" onPress={model.clearWalks} isFlexible />
      {calibration?.verdict === 'correctable' && (
        <Button
          label="Use correction"
          variant="primary"
          onPress={() => applyCorrection(calibration.scaleFactor)}
          isFlexible
        />
      )}
      {calibration?.verdict === 'accurate' && (
        <Button
          label="Use no correction"
          variant="primary"
          onPress={() => applyCorrection(1)}
          isFlexible
        />
      )}
    </Row>
  );
}

export function PhoneCheckScreen({ route }: ScreenProps<'phoneCheck'>): ReactNode {
  const { tapeWalksM, wasWalkRejected } = route.params;
  const { formatLength } = useFormatter();
  const model = usePhoneCheck(tapeWalksM);
  return (
    <Screen footer={renderActions(model, tapeWalksM.length)}>
      {model.calibration && <CalibrationCard {...model.calibration} />}
      {wasWalkRejected && (
        <Banner
          tone="warning"
          message="Tracking was poor, so that walk doesn't count. Walk it again, slowly."
        />
      )}
      <Card>
        <AppText>
          Lay a tape straight on level ground, the longer the better. Type its length, then walk it
          three times.
        </AppText>
        <QuantityField label="Taped length" input={model.tapedLength} />
      </Card>
      <Card>
        <Row isSpread>
          {Array.from({ length: CALIBRATION_WALK_COUNT }, (_, index) => (
            <Stat
              key={index}
              label={`Walk ${index + 1}`}
              value={index < tapeWalksM.length ? formatLength(tapeWalksM[index]) : '–'}
            />
          ))}
        </Row>
      </Card>
      {model.isConfirmingExit && (
        <PromptDialog
          title="Leave this check?"
          message="The walks so far won't be kept."
          onDismiss={model.cancelExit}
          actions={[
            { label: 'Stay', variant: 'primary', onPress: model.cancelExit },
            { label: 'Discard', variant: 'destructive', onPress: model.exitCheck },
          ]}
        />
      )}
    </Screen>
  );
}
