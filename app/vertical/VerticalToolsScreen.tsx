import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { DiagramName } from '@/components/vertical/StepDiagram';
import { StepDiagram } from '@/components/vertical/StepDiagram';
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
        <Card key={kind}>
          <ListRow
            label={KIND_LABELS[kind]}
            description={description}
            leading={<StepDiagram name={diagram} />}
            onPress={() => navigation.navigate(kind)}
          />
        </Card>
      ))}
    </Screen>
  );
}
