import type { ReactNode } from 'react';

import { Notice } from '@/components/measurement/Notice';
import { AdjustableWalk } from '@/components/result/AdjustableWalk';
import { FiguresCard } from '@/components/result/FiguresCard';
import { NameAndNotesCard } from '@/components/result/NameAndNotesCard';
import { PictureFrame } from '@/components/result/PictureFrame';
import { VerticalDrawing } from '@/components/sketch/VerticalDrawing';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { screenDrawingColors } from '@/constants/theme';
import { UNREADABLE_PATH_MESSAGE } from '@/constants/wording';
import type { OpenMeasurement } from '@/hooks/result/useOpenMeasurement';
import { useResult } from '@/hooks/result/useResult';
import type { MeasurementKind } from '@/types/measurement';

const REPEAT_LABELS: Record<MeasurementKind, string> = {
  line: 'Re-walk',
  loop: 'Re-walk',
  structureHeight: 'Measure again',
  heightAboveGround: 'Measure again',
  jumpHeight: 'Jump again',
  climbGain: 'Re-walk',
};

function renderFacts({ measurement, points, openWalk }: OpenMeasurement): ReactNode {
  const figures = <FiguresCard measurement={measurement} />;
  if (openWalk) return <AdjustableWalk openWalk={openWalk}>{figures}</AdjustableWalk>;
  return (
    <>
      {points && !measurement.walk ? (
        <PictureFrame>
          {(size) => (
            <VerticalDrawing
              measurement={measurement}
              points={points}
              size={size}
              colors={screenDrawingColors}
            />
          )}
        </PictureFrame>
      ) : (
        <Banner tone="warning" message={UNREADABLE_PATH_MESSAGE} />
      )}
      {figures}
    </>
  );
}

export function ResultScreen(props: OpenMeasurement): ReactNode {
  const { measurement, openWalk } = props;
  const { editText, saveAndClose, measureAgain, deleteAndClose, openScreen } =
    useResult(measurement);
  const isDraft = measurement.status === 'draft';
  return (
    <Screen
      footer={
        <>
          <Notice text={measurement.notice} />
          <Row>
            <Button label={REPEAT_LABELS[measurement.kind]} onPress={measureAgain} isFlexible />
            <Button
              label="Share"
              variant={isDraft ? 'secondary' : 'primary'}
              onPress={() => openScreen('share')}
              isFlexible
            />
            {isDraft && <Button label="Save" variant="primary" onPress={saveAndClose} isFlexible />}
          </Row>
        </>
      }
    >
      {renderFacts(props)}
      {openWalk && (
        <Card>
          <ListRow
            label="Materials"
            description={
              openWalk.outline.isClosed ? 'Fence, fill, cover and edging' : 'Fence and edging'
            }
            leading={<Icon name="fence" color="mint" />}
            onPress={() => openScreen('materials')}
          />
        </Card>
      )}
      <NameAndNotesCard
        initialName={measurement.name}
        initialNotes={measurement.notes}
        defaultName={measurement.defaultName}
        onChange={editText}
      />
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="destructive"
        onPress={deleteAndClose}
      />
    </Screen>
  );
}
