import type { CallsService } from '../../../src/shared/services/calls.service';

export const createBrowserCalls = (): CallsService => ({});
