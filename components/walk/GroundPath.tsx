import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { DrawingLabel } from '@/components/sketch/DrawingLabel';
import { Stroke } from '@/components/sketch/Stroke';
import type { ColorName } from '@/constants/theme';
import { palette } from '@/constants/theme';
import type { Camera, Lens } from '@/measure/geometry/camera';
import { projectPoint, projectPolyline } from '@/measure/geometry/camera';
import type { WalkScene } from '@/measure/walk/walkScene';
import type { ScreenPoint } from '@/types/geometry';
import { createDotsData, createPathData } from '@/utils/drawing/svgPath';

interface MarkerProps {
  point: ScreenPoint | null;
  label: string;
  color: ColorName;
}

function Marker({ point, label, color }: MarkerProps): ReactNode {
  if (!point) return null;
  return (
    <G transform={`translate(${Math.round(point.x)} ${Math.round(point.y)})`}>
      <Stroke data="M0 0v-36" color={color} width={3} />
      <Rect x={-36} y={-58} width={72} height={24} rx={12} fill={palette[color]} />
      <DrawingLabel x={0} y={-46} text={label} color="ink" />
    </G>
  );
}

interface GroundPathProps {
  scene: WalkScene;
  camera: Camera;
  lens: Lens;
}

export function GroundPath({ scene, camera, lens }: GroundPathProps): ReactNode {
  const data = createPathData(
    scene.groundRuns.flatMap((run) => projectPolyline(camera, lens, run)),
  );
  const corners = scene.corners.flatMap((corner) => projectPoint(camera, lens, corner) ?? []);
  const pathEnd = scene.pathEnd && projectPoint(camera, lens, scene.pathEnd);
  return (
    <Svg width={lens.width} height={lens.height} aria-hidden>
      <Stroke data={data} color="well" width={13} />
      <Stroke data={data} color="mint" width={8} />
      <Stroke data={createDotsData(corners)} color="text" width={18} />
      <Marker point={projectPoint(camera, lens, scene.start)} label="Start" color="text" />
      <Marker point={pathEnd} label="Path end" color="caution" />
    </Svg>
  );
}
