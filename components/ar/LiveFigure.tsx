import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { Confidence } from '@/types/measurement';

import { ConfidenceMeter } from './ConfidenceMeter';

interface LiveFigureProps {
  label: string;
  valueM: number | null;
  rating: Confidence;
}

export function LiveFigure({ label, valueM, rating }: LiveFigureProps): ReactNode {
  const { formatLength } = useFormatter();
  return (
    <Row isSpread>
      <Stat label={label} value={valueM === null ? '–' : formatLength(valueM)} isMain />
      {valueM !== null && (
        <ConfidenceMeter confidence={rating.confidence} confidenceLevel={rating.confidenceLevel} />
      )}
    </Row>
  );
}
