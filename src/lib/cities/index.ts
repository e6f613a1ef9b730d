export { findNearestCity } from './find-nearest-city';
export { listSuggestedCities } from './list-suggested-cities';
export { searchCities } from './search-cities';
export { preloadCities, type City } from './table';
