import type { FileService } from '@/services/files';

export function createFileStandIn(): FileService {
  return {};
}
