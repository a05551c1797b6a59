import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { metrics, palette, space } from '@/constants/theme';
import { useAppEnvironment } from '@/hooks/app/appContext';

const MIN_CAMERA_HEIGHT = 150;

interface CameraLayoutProps {
  /** Above the camera. */
  readout?: ReactNode;
  /** Fills the camera view. */
  overlay?: ReactNode;
  /** At the top of the camera view, which grows if they need the room. */
  banners?: ReactNode;
  /** Below the camera. */
  children?: ReactNode;
  /** The main buttons, always in view. */
  footer: ReactNode;
}

/** The layout of every screen that shows the camera. */
export function CameraLayout({
  readout,
  overlay,
  banners,
  children,
  footer,
}: CameraLayoutProps): ReactNode {
  const { ArCameraView } = useAppEnvironment();
  return (
    <Screen footer={footer} isCompact>
      {readout}
      <View style={styles.camera}>
        <ArCameraView testID="camera-view" style={StyleSheet.absoluteFill} />
        {overlay}
        {banners}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {
    flexGrow: 1,
    minHeight: MIN_CAMERA_HEIGHT,
    gap: space.small,
    padding: space.small,
    overflow: 'hidden',
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.well,
  },
});
