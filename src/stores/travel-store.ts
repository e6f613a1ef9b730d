import { z } from 'zod';
import { create } from 'zustand';

import type { Coordinates } from '@/lib/geo';
import { coordinatesSchema, type LocationDraft } from '@/lib/location';
import { getServices } from '@/services';

import { changeLocation } from './location-actions';
import { createValueStore } from './persistence';

type TravelState = {
  /** Where the user dismissed the banner. Null once the user has travelled from there. */
  dismissedPosition: Coordinates | null;
  /** The device position that was last saved as the location. A saved location there follows the device's time zone. */
  acceptedPosition: Coordinates | null;
};

export const travelStore = createValueStore<TravelState>({
  key: 'travel',
  schema: z.object({
    dismissedPosition: coordinatesSchema.nullable(),
    acceptedPosition: coordinatesSchema.nullable(),
  }),
  defaultValue: { dismissedPosition: null, acceptedPosition: null },
});

/** The location that the banner offers. Not persisted: each launch reads the position again. */
export const useTravelOfferStore = create<{ offer: LocationDraft | null }>(() => ({ offer: null }));

export function setTravelOffer(offer: LocationDraft | null): void {
  useTravelOfferStore.setState({ offer });
}

export function acceptTravelOffer(offer: LocationDraft): void {
  // The device's time zone can change between the offer and its acceptance.
  changeLocation({ ...offer, tz: getServices().system.getTimeZone() });
  travelStore.save({ acceptedPosition: { lat: offer.lat, lng: offer.lng } });
  setTravelOffer(null);
}

export function dismissTravelOffer({ lat, lng }: LocationDraft): void {
  travelStore.save({ dismissedPosition: { lat, lng } });
  setTravelOffer(null);
}
