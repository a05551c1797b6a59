import type { ReactNode } from 'react';

import { ZoomableSketch } from '@/components/sketch/ZoomableSketch';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/app/useFormatter';
import { useAdjustments } from '@/hooks/result/useAdjustments';
import type { OpenWalk } from '@/hooks/result/useOpenMeasurement';
import { formatCount } from '@/utils/describe/count';
import { describeEdgeOffset } from '@/utils/describe/figures';

import { EdgeOffsetDialog } from './EdgeOffsetDialog';
import { PictureFrame } from './PictureFrame';
import { SideList } from './SideList';

const OUTLINE_OPTIONS = [
  { value: false, label: 'As walked' },
  { value: true, label: 'Straight sides' },
];

interface AdjustableWalkProps {
  openWalk: OpenWalk;
  /** Shown between the sketch and the adjustments. */
  children: ReactNode;
}

export function AdjustableWalk({ openWalk, children }: AdjustableWalkProps): ReactNode {
  const formatter = useFormatter();
  const model = useAdjustments(openWalk);
  const { outline, walk } = openWalk;
  const { hasStraightSides, edgeOffsetM, sideOffsets, isScaleApplied } = walk.adjustments;
  const { offsetTarget, refusal } = model;
  const exceptions =
    sideOffsets.length > 0 ? `, except ${formatCount(sideOffsets.length, 'side')}` : '';

  return (
    <>
      <PictureFrame>
        {(size) => <ZoomableSketch outline={outline} size={size} onPressSide={model.toggleGap} />}
      </PictureFrame>
      {children}
      <Card>
        <Choice
          label="Outline"
          isLabelHidden
          options={OUTLINE_OPTIONS}
          value={hasStraightSides}
          onChange={(value) => model.applyChanges({ hasStraightSides: value })}
        />
        {refusal !== null && !offsetTarget && <Banner tone="error" message={refusal} />}
        {outline.isClosed && (
          <ListRow
            label="Edge offset"
            description={describeEdgeOffset(edgeOffsetM, formatter) + exceptions}
            onPress={() => model.setOffsetTarget('allSides')}
          />
        )}
        {walk.scaleFactor !== 1 && (
          <ListRow
            label="Tape correction"
            description={`×${formatter.formatPlainNumber(walk.scaleFactor)}, from Check my phone`}
            isOn={isScaleApplied}
            onPress={() => model.applyChanges({ isScaleApplied: !isScaleApplied })}
          />
        )}
        {outline.sides.length > 1 && <SideList outline={outline} model={model} />}
      </Card>
      {offsetTarget && (
        <EdgeOffsetDialog
          initialOffsetM={offsetTarget === 'allSides' ? edgeOffsetM : offsetTarget.offsetM}
          model={model}
        />
      )}
    </>
  );
}
