export { calculateRotation, normalizeDegrees } from './angles';
export { type Guidance, selectGuidance } from './guidance';
export { calculateQibla, type Qibla } from './qibla';
