import type { FileService } from '../../src/services/file-service';

export const browserFiles: FileService = {};
