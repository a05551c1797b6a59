import type { ReactNode } from 'react';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import type { MeasurementText } from '@/hooks/result/useResult';
import type { Measurement } from '@/types/measurement';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, normaliseName, truncateText } from '@/utils/names';

const COUNTER_THRESHOLD_FRACTION = 0.8;

interface NameAndNotesCardProps {
  measurement: Measurement;
  onChange(text: MeasurementText): void;
}

function describeLength(text: string, maxLength: number): string | undefined {
  const { length } = Array.from(text);
  const isNearLimit = length >= COUNTER_THRESHOLD_FRACTION * maxLength;
  return isNearLimit ? `${length} of ${maxLength} characters` : undefined;
}

export function NameAndNotesCard({ measurement, onChange }: NameAndNotesCardProps): ReactNode {
  const [{ name, notes }, setText] = useState<MeasurementText>(measurement);

  function changeText(text: MeasurementText): void {
    setText(text);
    onChange(text);
  }

  return (
    <Card>
      <TextField
        label="Name"
        value={name}
        placeholder={measurement.defaultName}
        hint={describeLength(name, MAX_NAME_LENGTH)}
        returnKeyType="done"
        onChangeText={(text) => changeText({ name: truncateText(text, MAX_NAME_LENGTH), notes })}
        onBlur={() => setText({ name: normaliseName(name, measurement.defaultName), notes })}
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
