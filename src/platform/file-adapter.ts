import type { FileService } from '../services/file-service';

export const fileAdapter: FileService = {};
