import type { ReactNode } from 'react';

import { EdgeOffsetFields } from '@/components/measurement/EdgeOffsetFields';
import { Banner } from '@/components/ui/Banner';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { useEdgeOffsetForm } from '@/hooks/forms/useEdgeOffsetForm';
import type { AdjustmentsModel } from '@/hooks/result/useAdjustments';

interface EdgeOffsetDialogProps {
  initialOffsetM: number;
  model: AdjustmentsModel;
}

export function EdgeOffsetDialog({ initialOffsetM, model }: EdgeOffsetDialogProps): ReactNode {
  const form = useEdgeOffsetForm(initialOffsetM);
  const closeDialog = (): void => model.setOffsetTarget(null);

  function applyOffset(): void {
    if (form.offsetM !== null) model.applyOffset(form.offsetM);
  }

  return (
    <PromptDialog
      title={model.offsetTarget === 'allSides' ? 'Edge offset' : 'Edge offset for this side'}
      onDismiss={closeDialog}
      actions={[
        {
          label: 'Apply',
          variant: 'primary',
          isDisabled: form.offsetM === null,
          onPress: applyOffset,
        },
        { label: 'Cancel', onPress: closeDialog },
      ]}
    >
      <EdgeOffsetFields label="Where was the phone?" form={form} />
      {model.refusal !== null && <Banner tone="error" message={model.refusal} />}
    </PromptDialog>
  );
}
