import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { DiagramCard } from '@/components/vertical/DiagramCard';
import type { DiagramName } from '@/components/vertical/StepDiagram';
import { KIND_LABELS } from '@/constants/wording';
import type { VerticalKind } from '@/types/measurement';
import type { ScreenProps } from '@/types/navigation';

const TOOLS: { kind: VerticalKind; diagram: DiagramName; description: string }[] = [
  {
    kind: 'structureHeight',
    diagram: 'aimAtTop',
    description: 'A tree, wall or pole, from the ground',
  },
  {
    kind: 'heightAboveGround',
    diagram: 'holdAtHeight',
    description: 'Anything that you can hold the phone to',
  },
  {
    kind: 'jumpHeight',
    diagram: 'jump',
    description: 'A standing jump, with the phone on your chest',
  },
  { kind: 'climbGain', diagram: 'climb', description: 'Total up and down on stairs or a slope' },
];

export function VerticalToolsScreen({ navigation }: ScreenProps<'verticalTools'>): ReactNode {
  return (
    <Screen>
      {TOOLS.map(({ kind, diagram, description }) => (
        <Touchable key={kind} onPress={() => navigation.navigate(kind)}>
          <DiagramCard diagram={diagram}>
            <AppText variant="label">{KIND_LABELS[kind]}</AppText>
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          </DiagramCard>
        </Touchable>
      ))}
    </Screen>
  );
}
