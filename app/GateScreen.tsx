import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ArCoreDisclosure } from '@/components/ar/ArCoreDisclosure';
import type { ButtonProps } from '@/components/ui/Button';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import type { Message } from '@/components/ui/MessageScreen';
import { MessageScreen } from '@/components/ui/MessageScreen';
import type { UnmetRequirement } from '@/hooks/ar/useArGate';
import { useArGate } from '@/hooks/ar/useArGate';

const ACCESS_EXPLANATION =
  'Paceout measures with the camera and motion sensors. They are used only on this device, and no pictures are kept.';

const REQUIREMENT_MESSAGES: Record<UnmetRequirement, Message & { actionLabel?: string }> = {
  undetermined: {
    icon: 'camera-outline',
    title: 'Allow the camera',
    message: ACCESS_EXPLANATION,
    actionLabel: 'Grant access',
  },
  denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: `${ACCESS_EXPLANATION} Turn the camera on in system settings to measure.`,
    actionLabel: 'Open settings',
  },
  unsupported: {
    icon: 'cellphone-off',
    title: "This device can't track motion for measuring",
    message: 'Measuring needs a phone with AR. You can still open and share saved measurements.',
  },
  installRequired: {
    icon: 'download-outline',
    title: 'Install the AR service',
    message: 'Measuring needs Google Play Services for AR. It is free, and then works offline.',
    actionLabel: 'Install',
  },
  updateRequired: {
    icon: 'update',
    title: 'Update the AR service',
    message: 'Measuring needs a newer Google Play Services for AR. The update is free.',
    actionLabel: 'Update',
  },
  unknown: {
    icon: 'help-circle-outline',
    title: "Couldn't check for AR",
    message: 'The phone may need a connection once, to confirm that it can track motion.',
    actionLabel: 'Try again',
  },
};

/** Shows `children` once AR is available and the camera is permitted. */
export function GateScreen({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { status, resolveRequirement } = useArGate();
  if (status === 'granted') return children;
  if (status === 'checking') return <LoadingIndicator />;

  const { actionLabel, ...message } = REQUIREMENT_MESSAGES[status];
  const action: ButtonProps = actionLabel
    ? { label: actionLabel, variant: 'primary', onPress: resolveRequirement }
    : { label: 'Go back', onPress: navigation.goBack };
  return (
    <MessageScreen {...message} actions={[action]}>
      {status !== 'unsupported' && <ArCoreDisclosure />}
    </MessageScreen>
  );
}
