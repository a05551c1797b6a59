import { Accelerometer, Barometer } from 'expo-sensors';

import type { Sensors } from '@/types/services';

const ACCELEROMETER_INTERVAL_MS = 10;
const BAROMETER_INTERVAL_MS = 500;

export const sensors: Sensors = {
  addAccelerationListener(listener) {
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
    return Accelerometer.addListener(({ timestamp, x, y, z }) =>
      listener({ tMs: timestamp * 1000, magnitudeG: Math.hypot(x, y, z) }),
    );
  },
  addPressureListener(listener) {
    Barometer.setUpdateInterval(BAROMETER_INTERVAL_MS);
    return Barometer.addListener(({ timestamp, pressure }) =>
      listener({ tMs: timestamp * 1000, hPa: pressure }),
    );
  },
};
