import type { HeadingService } from '@/services/heading';

export function createHeadingStandIn(): HeadingService {
  return {};
}
