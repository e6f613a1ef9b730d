import { calculateRotation } from './angles';

export type Guidance = 'turnLeft' | 'turnSlightlyLeft' | 'aligned' | 'turnSlightlyRight' | 'turnRight';

const ALIGNED_DEGREES = 3;
const SLIGHT_TURN_DEGREES = 25;
const HYSTERESIS_DEGREES = 3;

function classifyRotation(rotation: number): Guidance {
  if (Math.abs(rotation) <= ALIGNED_DEGREES) return 'aligned';
  if (Math.abs(rotation) <= SLIGHT_TURN_DEGREES)
    return rotation > 0 ? 'turnSlightlyRight' : 'turnSlightlyLeft';
  return rotation > 0 ? 'turnRight' : 'turnLeft';
}

/**
 * Returns how to turn from `heading` to `bearing`. `previousGuidance` is kept while it is correct to within
 * `HYSTERESIS_DEGREES`, so that sensor noise at a boundary does not repeat the haptic or the announcement.
 */
export function selectGuidance(
  heading: number,
  bearing: number,
  previousGuidance: Guidance | null,
): Guidance {
  const classifyHeading = (degrees: number): Guidance =>
    classifyRotation(calculateRotation(degrees, bearing));
  const guidance = classifyHeading(heading);
  if (guidance === 'aligned' || previousGuidance === null) return guidance;

  const isPreviousValid =
    classifyHeading(heading - HYSTERESIS_DEGREES) === previousGuidance ||
    classifyHeading(heading + HYSTERESIS_DEGREES) === previousGuidance;
  return isPreviousValid ? previousGuidance : guidance;
}
