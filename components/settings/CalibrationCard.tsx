import type { ReactNode } from 'react';

import type { BannerProps } from '@/components/ui/Banner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { Calibration } from '@/measure/calibration';

const VERDICTS: Record<Calibration['verdict'], BannerProps> = {
  accurate: {
    tone: 'success',
    message: 'Your phone agrees with the tape. It needs no correction.',
  },
  correctable: {
    tone: 'info',
    message: 'The error is consistent, so Paceout can correct it in new lines and loops.',
  },
  inconsistent: {
    tone: 'warning',
    message:
      'The walks disagree too much for a correction. Try again in good light, or with a longer tape.',
  },
  implausible: {
    tone: 'warning',
    message: 'That is too far off to be the phone. Check the taped length and its unit.',
  },
};

export function CalibrationCard({ meanError, spread, verdict }: Calibration): ReactNode {
  const { formatPlainNumber } = useFormatter();
  const formatPercent = (fraction: number): string =>
    `${formatPlainNumber(100 * Math.abs(fraction), 1)}%`;
  return (
    <Card title="Your phone">
      <Row isSpread>
        <Stat
          label="Error"
          value={`${formatPercent(meanError)} ${meanError < 0 ? 'short' : 'long'}`}
        />
        <Stat label="Spread" value={formatPercent(spread)} />
      </Row>
      <Banner {...VERDICTS[verdict]} />
    </Card>
  );
}
