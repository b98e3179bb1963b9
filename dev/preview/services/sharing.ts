import type { SharingService } from '../../../src/shared/services/sharing.service';

/** Downloads the file. */
export const createBrowserSharing = (): SharingService => ({
  shareFile: async ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
});
