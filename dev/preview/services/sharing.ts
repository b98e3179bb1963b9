import type { SharingService } from '../../../src/shared/services/sharing.service';

export const createBrowserSharing = (): SharingService => ({});
