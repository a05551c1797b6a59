import type { SceneName } from './scenes';

// A tracker is not told when the user taps Start. The scripted person reads the screen instead, as
// a real one would, so the app needs no hook for it.

const SCENES_BY_TITLE: Record<string, SceneName> = {
  'Measure a loop': 'Rectangle, 5 × 4 m',
  'Structure height': 'Tree, 8 m',
  'Height above ground': 'Phone raised to 1.9 m',
  'Jump height': 'Jump, 0.3 m',
  'Climb gain': 'Stairs, 3 m',
};

export function chooseSceneForScreen(): SceneName {
  return SCENES_BY_TITLE[document.title] ?? 'Line, 10 m';
}

export function readScreenCue(): 'returnToStart' | 'paused' | 'move' | 'wait' {
  const cameraView = document.querySelector('[data-testid="camera-view"]');
  const text = cameraView?.closest('[data-testid="screen"]')?.textContent ?? '';
  if (document.querySelector('[role="dialog"]')) return 'wait';
  if (/Resume/.test(text)) return 'paused';
  if (/Finish|Mark top|Jump!|Capture height/.test(text)) return 'move';
  return /Start|Mark base|Arm|Keep still/.test(text) ? 'returnToStart' : 'wait';
}
