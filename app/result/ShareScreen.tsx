import type { ReactNode } from 'react';
import { useRef } from 'react';
import type { View } from 'react-native';

import { ShareCard } from '@/components/share/ShareCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SHARE_FAILED_MESSAGE } from '@/constants/wording';
import type { OpenMeasurement } from '@/hooks/result/useOpenMeasurement';
import { useShare } from '@/hooks/result/useShare';

export function ShareScreen(props: OpenMeasurement): ReactNode {
  const cardRef = useRef<View>(null);
  const { hasFailed, shareText, shareImage, shareFile } = useShare(props);
  return (
    <Screen
      footer={
        <>
          {hasFailed && <Banner tone="error" message={SHARE_FAILED_MESSAGE} />}
          <Row>
            <Button label="Share as text" onPress={shareText} isFlexible />
            <Button
              label="Share as image"
              variant="primary"
              onPress={() => shareImage(cardRef)}
              isFlexible
            />
          </Row>
        </>
      }
    >
      <ShareCard ref={cardRef} {...props} />
      {props.openWalk && (
        <Card>
          <ListRow
            label="DXF drawing"
            description="The outline at true scale, for CAD"
            leading={<Icon name="floor-plan" color="mint" />}
            onPress={() => shareFile('dxf')}
          />
          <ListRow
            label="CSV table"
            description="Sides and points, for a spreadsheet"
            leading={<Icon name="table" color="mint" />}
            onPress={() => shareFile('csv')}
          />
        </Card>
      )}
    </Screen>
  );
}
