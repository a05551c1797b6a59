import type { ReactNode } from 'react';

import { MaterialCard } from '@/components/materials/MaterialCard';
import { Notice } from '@/components/measurement/Notice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { NOTICE } from '@/constants/wording';
import { useMaterials } from '@/hooks/result/useMaterials';
import type { OpenWalk } from '@/hooks/result/useOpenMeasurement';

export function MaterialsScreen({ openWalk }: { openWalk: OpenWalk }): ReactNode {
  const { forms, openShare } = useMaterials(openWalk);
  return (
    <Screen
      footer={
        <>
          <Notice text={NOTICE} />
          <Button label="Share" variant="primary" onPress={openShare} />
        </>
      }
    >
      <AppText color="muted">
        Switch on what you need. It follows your sides, gaps and offset, and goes into what you
        share.
      </AppText>
      {forms.map((form) => (
        <MaterialCard key={form.material} {...form} />
      ))}
    </Screen>
  );
}
