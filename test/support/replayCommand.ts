import { spawnSync } from 'node:child_process';

export function formatRecording(poses) {
  const rows = poses.map(({ tMs, x, y, z, trackingState }) => [tMs, x, y, z, trackingState].join());
  return ['tMs,x,y,z,trackingState', ...rows].join('\n');
}

export function runReplayCommand(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/replay/main.ts', ...args], {
    encoding: 'utf8',
  });
}
