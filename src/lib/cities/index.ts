export { findNearestCity } from './find-nearest-city';
export { listSuggestedCities } from './list-suggested-cities';
export { preloadCities, searchCities } from './search-cities';
export type { City } from './table';
