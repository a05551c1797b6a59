import { useCallback, useEffect, useState } from 'react';

import { useAppEnvironment } from '@/hooks/app/appContext';
import type { ArAvailability } from '@/types/arSession';
import type { PermissionStatus, Services } from '@/types/services';

export type UnmetRequirement = Exclude<ArAvailability | PermissionStatus, 'available' | 'granted'>;
type GateStatus = UnmetRequirement | 'checking' | 'granted';

export interface ArGateModel {
  status: GateStatus;
  /** Runs the action for the unmet requirement in `status`. */
  resolveRequirement(): Promise<void>;
}

/** Availability comes first, so that a phone without AR is never asked for the camera. */
async function getGateStatus({ ar, cameraPermission }: Services): Promise<GateStatus> {
  const availability = await ar.getAvailability();
  return availability === 'available' ? cameraPermission.getStatus() : availability;
}

export function useArGate(): ArGateModel {
  const services = useAppEnvironment();
  const [status, setStatus] = useState<GateStatus>('checking');
  const isOpen = status === 'granted';

  const refreshStatus = useCallback(
    () => getGateStatus(services).then(setStatus, () => setStatus('unknown')),
    [services],
  );

  // An open gate stays open: closing it would unmount a walk in progress.
  useEffect(() => {
    if (isOpen) return;
    void refreshStatus();
    const subscription = services.addForegroundListener((isForeground) => {
      if (isForeground) void refreshStatus();
    });
    return () => subscription.remove();
  }, [isOpen, refreshStatus, services]);

  async function resolveRequirement(): Promise<void> {
    const { ar, cameraPermission } = services;
    if (status === 'undetermined') return setStatus(await cameraPermission.request());
    if (status === 'denied') return cameraPermission.openSettings();
    if (status === 'installRequired' || status === 'updateRequired') await ar.requestInstall();
    return refreshStatus();
  }

  return { status, resolveRequirement };
}
