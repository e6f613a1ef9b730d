import type { HeadingService } from '../heading';

export const deviceHeading: HeadingService = {};
