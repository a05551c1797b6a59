import type { ReactNode } from 'react';

import { useWalk } from '@/hooks/walk/useWalk';
import type { ScreenProps } from '@/types/navigation';

import { LiveWalkScreen } from './LiveWalkScreen';
import { StartScreen } from './StartScreen';

/** Start and Live Walk are one route, so that tracking continues from one to the other. */
export function WalkFlow({ route }: ScreenProps<'walk'>): ReactNode {
  const walk = useWalk(route.params);
  return walk.tracking.hasStarted ? <LiveWalkScreen walk={walk} /> : <StartScreen walk={walk} />;
}
