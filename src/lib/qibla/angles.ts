/** Returns `degrees` in the range [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDegrees` to `toDegrees`, in [-180, 180). Positive is clockwise. */
export function calculateRotation(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}
