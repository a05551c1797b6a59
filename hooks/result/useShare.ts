import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useFormatter } from '@/hooks/app/useFormatter';
import { useShareAction } from '@/hooks/app/useShareAction';
import { createFileName } from '@/utils/export/fileName';
import type { FileFormat } from '@/utils/export/outlineFiles';
import { OUTLINE_FILE_WRITERS } from '@/utils/export/outlineFiles';
import { createShareText } from '@/utils/export/shareText';

import type { OpenMeasurement } from './useOpenMeasurement';

interface ShareModel {
  hasFailed: boolean;
  shareText(): Promise<void>;
  shareImage(cardRef: RefObject<View | null>): Promise<void>;
  shareFile(format: FileFormat): Promise<void>;
}

export function useShare({ measurement, openWalk }: OpenMeasurement): ShareModel {
  const { sharing } = useAppEnvironment();
  const formatter = useFormatter();
  const { hasFailed, runShare } = useShareAction();
  const outline = openWalk?.outline ?? null;
  return {
    hasFailed,
    shareText: () =>
      runShare(() => sharing.shareText(createShareText(measurement, outline, formatter))),
    shareImage: (cardRef) =>
      runShare(async () => {
        const content = await captureRef(cardRef, { format: 'png', result: 'base64' });
        const fileName = createFileName(measurement, 'png');
        await sharing.shareFile({ fileName, mimeType: 'image/png', content, encoding: 'base64' });
      }),
    shareFile: (format) =>
      runShare(async () => {
        if (outline) await sharing.shareFile(OUTLINE_FILE_WRITERS[format](measurement, outline));
      }),
  };
}
