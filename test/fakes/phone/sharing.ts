import type { TextFile } from '../../../src/shared/services/sharing.service';

export const createFakeSharing = () => {
  const sharedFiles: TextFile[] = [];

  return {
    sharedFiles,
    shareFile: async (file: TextFile) => {
      sharedFiles.push(file);
    },
  };
};
