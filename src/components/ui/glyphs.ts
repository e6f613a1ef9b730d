const BEAD_COUNT = 11;

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  return `M${centerX - radius} ${centerY}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

const BEAD_PATHS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / BEAD_COUNT;
  return createCirclePath(12 + 7 * Math.sin(angle), 9.2 + 7 * Math.cos(angle), 1.6);
});

/** Paths on a 24-unit grid for what the platform symbol sets lack. */
export const GLYPHS = {
  mosque: {
    isFilled: false,
    path: 'M7 20.5v-8h10v8M7.6 12.5C6.4 8.6 10 7.6 12 5.2c2 2.4 5.6 3.4 4.4 7.3M12 5.2V3M10.3 20.5v-2.8a1.7 1.7 0 0 1 3.4 0v2.8M3.2 20.5V10M20.8 20.5V10M3.2 7v.4M20.8 7v.4M3.2 15.5H7M17 15.5h3.8M3.2 20.5h17.6',
  },
  beads: { isFilled: true, path: `${BEAD_PATHS.join('')}M11.4 17.5h1.2v2l1.6 4H9.8l1.6-4z` },
  kaaba: {
    isFilled: false,
    path: 'M12 3l8 3v11.5l-8 3.5-8-3.5V6zM4 6l8 3 8-3M12 9v12M4 9.5l8 3.2 8-3.2',
  },
  drop: { isFilled: true, path: 'M12 2.5c3 4 7 8 7 12.2a7 7 0 0 1-14 0C5 10.5 9 6.5 12 2.5z' },
} as const;
