import type { FileService } from '../files';

export const deviceFiles: FileService = {};
