import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { WalkMode } from './measurement';

export type RouteParams = {
  home: undefined;
  /** `tapeWalksM` makes the walk part of "Check my phone", and holds the earlier readings. */
  walk: { mode: WalkMode; edgeOffsetM?: number; tapeWalksM?: number[] };
  verticalTools: undefined;
  structureHeight: undefined;
  heightAboveGround: undefined;
  jumpHeight: { isRepeat: boolean } | undefined;
  climbGain: undefined;
  result: { id: string };
  materials: { id: string };
  share: { id: string };
  settings: undefined;
  phoneCheck: { tapeWalksM: number[]; wasWalkRejected?: boolean };
};

export type Navigation = StackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;
