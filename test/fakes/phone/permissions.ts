import type { Capability } from '../../../src/shared/services/permissions.service';

export const createFakePermissions = () => {
  const allowed = { camera: true, microphone: true };
  const isAllowed = async (capability: Capability) => allowed[capability];

  return {
    allowed,
    isAllowed,
    ask: isAllowed,
    openSettings: jest.fn(async () => {}),
  };
};
