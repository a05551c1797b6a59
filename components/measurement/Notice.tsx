import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

export function Notice({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="footnote" color="caution" isCentered>
      {text}
    </AppText>
  );
}
