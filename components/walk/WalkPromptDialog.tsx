import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/ui/Button';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { TOO_SHORT_MESSAGE } from '@/constants/wording';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { LiveWalkModel } from '@/hooks/walk/useLiveWalk';
import type { Walk } from '@/hooks/walk/useWalk';
import { MIN_LENGTHS_M } from '@/measure/walk/minimums';

export function WalkPromptDialog({ walk, model }: { walk: Walk; model: LiveWalkModel }): ReactNode {
  const { formatLength } = useFormatter();
  const { prompt, guard, requestFinish, requestResume, answerStretch, dismissPrompt } = model;
  const { mode } = walk.params;
  if (!prompt || walk.tracking.state === 'cancelled') return null;

  if (prompt.type === 'stretch') {
    return (
      <PromptDialog
        title="You moved while paused"
        message="Should the stretch from the end of the path to here count, as a straight line?"
        onDismiss={dismissPrompt}
        actions={[
          { label: 'Count it', variant: 'primary', onPress: () => answerStretch('bridged') },
          { label: 'Skip it', onPress: () => answerStretch('skipped') },
          { label: 'Stay paused', onPress: dismissPrompt },
        ]}
      />
    );
  }

  const returnAction: ButtonProps = walk.tracking.hasRecoveryTimedOut
    ? { label: 'Back', onPress: dismissPrompt }
    : { label: 'Keep walking', variant: 'primary', onPress: requestResume };

  if (prompt.type === 'tooShort') {
    return (
      <PromptDialog
        title={TOO_SHORT_MESSAGE}
        message={`Walk at least ${formatLength(MIN_LENGTHS_M[mode])}, slowly, for a ${mode}. Nothing has been saved.`}
        onDismiss={returnAction.onPress}
        actions={[
          returnAction,
          { label: 'Discard', variant: 'destructive', onPress: guard.discardSession },
        ]}
      />
    );
  }

  const actions = [returnAction];
  if (prompt.canSpreadGap) {
    actions.push({ label: "I'm back at the start", onPress: () => requestFinish('backAtStart') });
  }
  actions.push({ label: 'Close anyway', onPress: () => requestFinish('closeAnyway') });
  return (
    <PromptDialog
      title="The loop isn't closed"
      message={`The path ends ${formatLength(prompt.gapM)} from the start. Closing anyway joins the ends with a straight side, and lowers confidence from ${prompt.scoreBefore} to ${prompt.scoreAfter}.`}
      onDismiss={returnAction.onPress}
      actions={actions}
    />
  );
}
