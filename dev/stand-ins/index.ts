import { createCompanionsStandIns } from './companions-services';
import { createFileStandIn } from './files';
import { createHapticsStandIn } from './haptics';
import { createHeadingStandIn } from './heading';
import { createLocationStandIn } from './location';
import { createNotificationStandIn } from './notifications';
import { createSystemStandIn } from './system';
import { createWidgetStandIn } from './widgets';

export type StandIns = ReturnType<typeof createCompanionsStandIns> & {
  files: ReturnType<typeof createFileStandIn>;
  haptics: ReturnType<typeof createHapticsStandIn>;
  heading: ReturnType<typeof createHeadingStandIn>;
  location: ReturnType<typeof createLocationStandIn>;
  notifications: ReturnType<typeof createNotificationStandIn>;
  system: ReturnType<typeof createSystemStandIn>;
  widgets: ReturnType<typeof createWidgetStandIn>;
};

/** Creates in-memory services for the browser preview and the tests. */
export function createStandIns(): StandIns {
  return {
    ...createCompanionsStandIns(),
    files: createFileStandIn(),
    haptics: createHapticsStandIn(),
    heading: createHeadingStandIn(),
    location: createLocationStandIn(),
    notifications: createNotificationStandIn(),
    system: createSystemStandIn(),
    widgets: createWidgetStandIn(),
  };
}
