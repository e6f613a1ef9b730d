import 'expo-router/entry';

import { deviceServices } from '@/services/device';
import { startApp } from '@/sync/start-app';

startApp(deviceServices);
