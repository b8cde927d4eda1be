import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from '../ports/file-storage';

export function createLocalFileStorage(rootDirectory: string): FileStorage {
  /** The last two characters of a file ID are random, so they spread files over subdirectories. */
  function getFilePath(fileId: string): string {
    return path.join(rootDirectory, fileId.slice(-2), fileId);
  }

  return {
    async writeFile(fileId, content) {
      const filePath = getFilePath(fileId);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { mode: 0o600, flush: true });
    },
    readFile: (fileId) => readFile(getFilePath(fileId)),
    deleteFile: (fileId) => rm(getFilePath(fileId), { force: true }),
  };
}
