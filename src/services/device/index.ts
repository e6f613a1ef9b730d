import type { Services } from '..';
import { deviceCompanionsServices } from './companions-services';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceHeading } from './heading';
import { deviceLocation } from './location';
import { deviceNotifications } from './notifications';
import { deviceSystem } from './system';
import { deviceWidgets } from './widgets';

export const deviceServices: Services = {
  ...deviceCompanionsServices,
  files: deviceFiles,
  haptics: deviceHaptics,
  heading: deviceHeading,
  location: deviceLocation,
  notifications: deviceNotifications,
  system: deviceSystem,
  widgets: deviceWidgets,
};
