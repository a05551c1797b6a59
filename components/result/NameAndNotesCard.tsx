import type { ReactNode } from 'react';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import type { MeasurementText } from '@/hooks/result/useResult';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, normaliseName, truncateText } from '@/utils/names';

const COUNTER_THRESHOLD_FRACTION = 0.8;

interface NameAndNotesCardProps {
  initialName: string;
  initialNotes: string;
  defaultName: string;
  onChange(text: MeasurementText): void;
}

function describeLength(text: string, maxLength: number): string | undefined {
  const { length } = Array.from(text);
  const isNearLimit = length >= COUNTER_THRESHOLD_FRACTION * maxLength;
  return isNearLimit ? `${length} of ${maxLength} characters` : undefined;
}

export function NameAndNotesCard({
  initialName,
  initialNotes,
  defaultName,
  onChange,
}: NameAndNotesCardProps): ReactNode {
  const [{ name, notes }, setText] = useState({ name: initialName, notes: initialNotes });

  function changeText(text: MeasurementText): void {
    setText(text);
    onChange(text);
  }

  return (
    <Card>
      <TextField
        label="Name"
        value={name}
        placeholder={defaultName}
        hint={describeLength(name, MAX_NAME_LENGTH)}
        returnKeyType="done"
        onChangeText={(text) => changeText({ name: truncateText(text, MAX_NAME_LENGTH), notes })}
        onBlur={() => setText({ name: normaliseName(name, defaultName), notes })}
      />
      <TextField
        label="Notes"
        value={notes}
        hint={describeLength(notes, MAX_NOTES_LENGTH)}
        multiline
        numberOfLines={3}
        onChangeText={(text) => changeText({ name, notes: truncateText(text, MAX_NOTES_LENGTH) })}
      />
    </Card>
  );
}
