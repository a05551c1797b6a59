import type { ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';

import { parseRecording } from '@/dev/recording/parseRecording';
import { addControlListener, controlStore } from '@/dev/standIns/controlStore';

export function RecordingPicker(): ReactNode {
  const formRef = useRef<HTMLFormElement>(null);
  const [message, setMessage] = useState('');

  useEffect(() => addControlListener('scene', () => formRef.current?.reset()).remove, []);

  function closeRecording(): void {
    controlStore.setState({ recording: null });
    setMessage('');
  }

  async function openRecording(file?: File): Promise<void> {
    closeRecording();
    if (!file) return;
    try {
      const recording = parseRecording(await file.text());
      controlStore.setState({ recording });
      setMessage(`${file.name}: ${recording.length} poses, played in place of the scene`);
    } catch (error) {
      setMessage(`${file.name}: ${(error as Error).message}`);
    }
  }

  return (
    <form ref={formRef} onReset={closeRecording}>
      <label>
        Or open a recording
        <input
          type="file"
          accept=".csv"
          onChange={(event) => openRecording(event.target.files?.[0])}
        />
      </label>
      <div role="status">{message}</div>
    </form>
  );
}
