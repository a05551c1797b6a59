import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';

import { DiagramCard } from './DiagramCard';
import type { DiagramName } from './StepDiagram';

export interface Step {
  diagram: DiagramName;
  instruction: string;
}

export function StepCard({ diagram, instruction }: Step): ReactNode {
  useAnnouncement(instruction);
  return (
    <DiagramCard diagram={diagram}>
      <AppText>{instruction}</AppText>
    </DiagramCard>
  );
}
