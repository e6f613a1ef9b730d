import type { Coordinates } from '@/lib/geo';
import { createPositionLocation, type SavedLocation } from '@/lib/location';
import { hasTravelled } from '@/lib/travel';
import { getServices } from '@/services';
import { useClockStore } from '@/stores/clock-store';
import { changeLocation } from '@/stores/location-actions';
import { useLocationStore } from '@/stores/location-store';
import { setTravelOffer, travelStore } from '@/stores/travel-store';

import { subscribeToForeground } from './app-state';
import { combineStopFunctions } from './stop-functions';

/** A phone often changes its time zone minutes after arrival, when the offer has already been accepted. */
function followDeviceTimeZone(location: SavedLocation): void {
  const { acceptedPosition } = travelStore.useStore.getState();
  const isDevicePosition = acceptedPosition?.lat === location.lat && acceptedPosition.lng === location.lng;
  const timeZone = getServices().system.getTimeZone();
  if (isDevicePosition && timeZone !== location.tz) changeLocation({ ...location, tz: timeZone });
}

function applyPosition(position: Coordinates, location: SavedLocation): void {
  const { dismissedPosition } = travelStore.useStore.getState();
  const isDismissed = dismissedPosition !== null && !hasTravelled(dismissedPosition, position);
  if (dismissedPosition !== null && !isDismissed) travelStore.save({ dismissedPosition: null });

  const hasLeftLocation = hasTravelled(location, position);
  if (!hasLeftLocation) followDeviceTimeZone(location);

  // `createPositionLocation` loads the city table, so it runs only for a banner that is shown.
  const shouldOffer = hasLeftLocation && !isDismissed;
  setTravelOffer(shouldOffer ? createPositionLocation(position, getServices().system.getTimeZone()) : null);
}

/**
 * Compares the device's position with the saved location at launch, on returning to the foreground and
 * when the device's time zone changes. Never prompts for permission.
 */
export function startTravelSync(): () => void {
  const { location: locationService, system } = getServices();
  let latestCheckId = 0;
  let checkedTimeZone = system.getTimeZone();

  async function checkPosition(): Promise<void> {
    const checkId = ++latestCheckId;
    checkedTimeZone = system.getTimeZone();
    if (!useLocationStore.getState().location || !(await travelStore.load())) return;

    const result = await locationService.getPositionSilently();
    const { location } = useLocationStore.getState();
    if (checkId !== latestCheckId || !location) return;
    if ('failure' in result) setTravelOffer(null);
    else applyPosition(result.coordinates, location);
  }

  /** Discards the offer and the pending check, which refer to the previous saved location. */
  function discardOffer(): void {
    latestCheckId += 1;
    setTravelOffer(null);
  }

  void checkPosition();
  return combineStopFunctions([
    subscribeToForeground(() => void checkPosition()),
    useClockStore.subscribe(() => {
      if (system.getTimeZone() !== checkedTimeZone) void checkPosition();
    }),
    useLocationStore.subscribe(discardOffer),
    discardOffer,
  ]);
}
