import type { ReactNode } from 'react';

import { PromptDialog } from '@/components/ui/PromptDialog';
import type { DiscardGuard } from '@/hooks/ar/useDiscardGuard';
import type { Tracking } from '@/hooks/ar/useTracking';

interface SessionDialogsProps {
  activity: 'walk' | 'climb';
  tracking: Tracking;
  guard: DiscardGuard;
  onFinish(): void;
}

/** The discard confirmation, and the choice after tracking is lost for good. */
export function SessionDialogs({
  activity,
  tracking,
  guard,
  onFinish,
}: SessionDialogsProps): ReactNode {
  if (guard.isConfirming) {
    return (
      <PromptDialog
        title={`Discard this ${activity}?`}
        message="Nothing from it will be saved."
        onDismiss={guard.keepSession}
        actions={[
          { label: 'Keep it', variant: 'primary', onPress: guard.keepSession },
          { label: 'Discard', variant: 'destructive', onPress: guard.discardSession },
        ]}
      />
    );
  }
  if (tracking.state !== 'lost' || !tracking.hasRecoveryTimedOut) return null;
  return (
    <PromptDialog
      title="Tracking didn't come back"
      message={`The ${activity} is kept up to where tracking was lost. If you finish, it is rated Low, because it may be incomplete.`}
      actions={[
        { label: 'Finish with the current path', variant: 'primary', onPress: onFinish },
        { label: `Cancel ${activity}`, variant: 'destructive', onPress: guard.requestDiscard },
      ]}
    />
  );
}
