import type { ReactNode } from 'react';

import { TrackingBanner } from '@/components/ar/TrackingBanner';
import { Banner } from '@/components/ui/Banner';
import type { Tracking } from '@/hooks/ar/useTracking';

export function ToolBanners({
  tracking,
  refusal,
}: {
  tracking: Tracking;
  refusal: string | null;
}): ReactNode {
  return (
    <>
      <TrackingBanner tracking={tracking} />
      {refusal !== null && <Banner tone="error" message={refusal} />}
    </>
  );
}
