import type { ReactNode } from 'react';

import { Choice } from '@/components/ui/Choice';
import { QuantityField } from '@/components/ui/QuantityField';
import type { EdgeOffsetForm } from '@/hooks/forms/useEdgeOffsetForm';

const DIRECTIONS = [
  { value: 0, label: 'Over the edge' },
  { value: 1, label: 'Outside' },
  { value: -1, label: 'Inside' },
];

export function EdgeOffsetFields({
  label,
  form,
}: {
  label: string;
  form: EdgeOffsetForm;
}): ReactNode {
  return (
    <>
      <Choice
        label={label}
        options={DIRECTIONS}
        value={form.direction}
        onChange={form.setDirection}
      />
      {form.direction !== 0 && (
        <QuantityField label="Distance from the edge" input={form.distance} />
      )}
    </>
  );
}
