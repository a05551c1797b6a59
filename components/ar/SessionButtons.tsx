import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { Tracking } from '@/hooks/ar/useTracking';

interface SessionButtonsProps {
  tracking: Tracking;
  onCancel(): void;
  onResume(): void;
  onFinish(): void;
}

export function SessionButtons({
  tracking,
  onCancel,
  onResume,
  onFinish,
}: SessionButtonsProps): ReactNode {
  return (
    <Row>
      <Button label="Cancel" variant="destructive" onPress={onCancel} isFlexible />
      {tracking.state === 'paused' ? (
        <Button label="Resume" onPress={onResume} isDisabled={!tracking.canResume} isFlexible />
      ) : (
        <Button label="Pause" onPress={tracking.pauseTracking} isFlexible />
      )}
      <Button label="Finish" icon="check" variant="primary" onPress={onFinish} isFlexible />
    </Row>
  );
}
