import type { ReactNode } from 'react';
import { useState } from 'react';
import { useStore } from 'zustand';

import { controlStore } from '@/dev/standIns/controlStore';
import { tracker } from '@/dev/standIns/devServices';
import type { SceneName } from '@/dev/standIns/scenes';
import { SCENES } from '@/dev/standIns/scenes';

import { CheckboxControl, SelectControl } from './controls';
import { RecordingPicker } from './RecordingPicker';

const FAULTS = {
  'Cover the camera, 3 s': () => tracker.causeCondition('covered', 3000),
  'Cover the camera, 8 s': () => tracker.causeCondition('covered', 8000),
  Dark: () => tracker.causeCondition('dark', 3000),
  Run: () => tracker.causeCondition('running', 2000),
  Shake: () => tracker.causeCondition('shaken', 3000),
  'Pose jump': () => tracker.causePoseJump({ x: 3, y: 0, z: -2 }),
  'New origin': () => tracker.restartWorld(),
};

function Observations(): ReactNode {
  const { progressPercent, activeResources, hapticCues, sharedText } = useStore(controlStore);
  return (
    <fieldset>
      <legend>Now</legend>
      <label>
        Scene played <progress max={100} value={progressPercent} />
      </label>
      <div>Switched on: {activeResources.join(', ') || 'nothing'}</div>
      <div>Last vibration: {hapticCues.at(-1) ?? 'none'}</div>
      {sharedText && <pre aria-label="Shared text">{sharedText}</pre>}
    </fieldset>
  );
}

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button id="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Panel
      </button>
      <aside id="panel">
        <h2>Stand-in phone</h2>
        <p>
          A scripted person carries this phone. They set off when you start a tool, and stop when
          the bar is full.
        </p>
        <Observations />
        <fieldset>
          <legend>Script</legend>
          <SelectControl
            label="Scene"
            name="scene"
            options={['Automatic', ...(Object.keys(SCENES) as SceneName[])]}
          />
          <RecordingPicker />
          <SelectControl label="Replay speed (×)" name="speed" options={[1, 2, 4, 16, 64]} />
          <SelectControl label="Stop at (%)" name="stopAtPercent" options={[0, 25, 50, 75, 100]} />
          <CheckboxControl label="Walk on during a pause" name="walksWhilePaused" />
        </fieldset>
        <fieldset>
          <legend>Trouble</legend>
          {Object.entries(FAULTS).map(([label, causeFault]) => (
            <button key={label} onClick={causeFault}>
              {label}
            </button>
          ))}
          <CheckboxControl label="In the foreground (untick to background)" name="isForeground" />
          <CheckboxControl label="Surfaces detected" name="hasSurfaces" />
          <CheckboxControl label="Camera fails" name="isCameraBusy" />
          <CheckboxControl label="Storage is full" name="isStorageFull" />
          <CheckboxControl label="Camera view crashes" name="doesCameraViewCrash" />
        </fieldset>
        <fieldset>
          <legend>Device</legend>
          <SelectControl label="Tracker" name="platform" options={['ARKit', 'ARCore']} />
          <SelectControl
            label="Camera permission"
            name="permission"
            options={['granted', 'undetermined', 'denied']}
          />
          <SelectControl
            label="AR availability"
            name="availability"
            options={['available', 'unsupported', 'installRequired', 'updateRequired', 'unknown']}
          />
        </fieldset>
      </aside>
    </>
  );
}
