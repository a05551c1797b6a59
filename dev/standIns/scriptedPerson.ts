import type { Sample } from '@/dev/simulation/poses';
import { POSE_INTERVAL_MS } from '@/dev/simulation/poses';

import { controlStore } from './controlStore';
import type { SceneName } from './scenes';
import { SCENES } from './scenes';
import { chooseSceneForScreen, readScreenCue } from './screenCues';

interface Movement {
  sample: Sample;
  elapsedMs: number;
  hasMoved: boolean;
  isAtStart: boolean;
}

/** Plays the chosen scene or recording, following the app's cues. */
export interface ScriptedPerson {
  /** A `stride` above 1 covers that many samples in the time of one, which is running. */
  takeStep(stride: number): Movement;
}

export function createScriptedPerson(): ScriptedPerson {
  let source: SceneName | Sample[] | undefined;
  let samples: Sample[] = [];
  let index = 0;

  function selectScript(): void {
    const { scene, recording } = controlStore.getState();
    const chosenSource = recording ?? (scene === 'Automatic' ? chooseSceneForScreen() : scene);
    if (chosenSource === source) return;
    source = chosenSource;
    const script = typeof source === 'string' ? SCENES[source]() : source;
    const firstNormalIndex = script.findIndex((sample) => sample.trackingState === 'normal');
    samples = script.slice(Math.max(0, firstNormalIndex));
    index = 0;
  }

  return {
    takeStep(stride) {
      selectScript();
      const controls = controlStore.getState();
      const cue = readScreenCue();
      if (cue === 'returnToStart') index = 0;

      const lastIndex = samples.length - 1;
      const stopIndex = Math.ceil((lastIndex * controls.stopAtPercent) / 100);
      const isCued = cue === 'move' || (cue === 'paused' && controls.walksWhilePaused);
      const hasMoved = isCued && index < stopIndex;
      const elapsedMs = hasMoved ? samples[index + 1].tMs - samples[index].tMs : POSE_INTERVAL_MS;
      if (hasMoved) index = Math.min(stopIndex, index + stride);

      const progressPercent = Math.floor((100 * index) / Math.max(1, lastIndex));
      if (progressPercent !== controls.progressPercent) controlStore.setState({ progressPercent });
      return { sample: samples[index], elapsedMs, hasMoved, isAtStart: index === 0 };
    },
  };
}
