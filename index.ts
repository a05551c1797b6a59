import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { deviceServices } from '@/device/deviceServices';

registerRootComponent(createApp(deviceServices));
