import type { ReactNode } from 'react';

import { StartLayout } from '@/components/ar/StartLayout';
import { EdgeOffsetFields } from '@/components/measurement/EdgeOffsetFields';
import { AppText } from '@/components/ui/AppText';
import type { ChoiceOption } from '@/components/ui/Choice';
import { Choice } from '@/components/ui/Choice';
import { KIND_LABELS } from '@/constants/wording';
import type { Walk } from '@/hooks/walk/useWalk';
import { useWalkStart } from '@/hooks/walk/useWalkStart';
import type { WalkMode } from '@/types/measurement';

const MODES: ChoiceOption<WalkMode>[] = [
  { value: 'line', label: KIND_LABELS.line },
  { value: 'loop', label: KIND_LABELS.loop },
];

const COACHING = {
  line: 'Hold the phone at chest height over the start point, tilted at the ground ahead.',
  loop: 'Hold the phone at chest height. Round a trunk or small tank, keep it close to the surface.',
  tape: 'Start with the phone over one end of the tape, and finish with it over the other.',
};

export function StartScreen({ walk }: { walk: Walk }): ReactNode {
  const { setMode, offsetForm, hasInvalidOffset, beginWalk } = useWalkStart(walk);
  const { mode, tapeWalksM } = walk.params;
  return (
    <StartLayout tracking={walk.tracking} hasInvalidInput={hasInvalidOffset} onStart={beginWalk}>
      <AppText>{COACHING[tapeWalksM ? 'tape' : mode]}</AppText>
      {!tapeWalksM && (
        <Choice label="Mode" isLabelHidden options={MODES} value={mode} onChange={setMode} />
      )}
      {mode === 'loop' && <EdgeOffsetFields label="Where will the phone be?" form={offsetForm} />}
    </StartLayout>
  );
}
