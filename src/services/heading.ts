export type HeadingService = object;
