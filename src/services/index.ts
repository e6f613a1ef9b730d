import type { CompanionsServices } from './companions-services';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { HeadingService } from './heading';
import type { LocationService } from './location';
import type { NotificationService } from './notifications';
import type { SystemService } from './system';
import type { WidgetService } from './widgets';

/** The capabilities that a test or the browser preview replaces with stand-ins. */
export type Services = CompanionsServices & {
  files: FileService;
  haptics: HapticsService;
  heading: HeadingService;
  location: LocationService;
  notifications: NotificationService;
  system: SystemService;
  widgets: WidgetService;
};

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
