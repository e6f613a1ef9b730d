import { RADIANS_PER_DEGREE } from '@/lib/geo';

/** The side of the dial's square coordinate system. Its origin is the centre, and north is up. */
export const DIAL_UNITS = 344;
export const DIAL_VIEW_BOX = `${-DIAL_UNITS / 2} ${-DIAL_UNITS / 2} ${DIAL_UNITS} ${DIAL_UNITS}`;
export const FACE_RADIUS = 140;

function formatPoint(radius: number, degrees: number): string {
  const radians = degrees * RADIANS_PER_DEGREE;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

function listAngles(stepDegrees: number): number[] {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => index * stepDegrees);
}

/** Returns the path of a radial line every `stepDegrees`. */
export function createTicksPath(stepDegrees: number, innerRadius: number, outerRadius: number): string {
  return listAngles(stepDegrees)
    .map((degrees) => `M${formatPoint(innerRadius, degrees)}L${formatPoint(outerRadius, degrees)}`)
    .join('');
}

/** Returns the path of a star polygon: a vertex every `stepDegrees`, joined to the one `chordDegrees` ahead. */
export function createStarPath(stepDegrees: number, chordDegrees: number, radius: number): string {
  return listAngles(stepDegrees)
    .map((degrees) => `M${formatPoint(radius, degrees)}L${formatPoint(radius, degrees + chordDegrees)}`)
    .join('');
}
