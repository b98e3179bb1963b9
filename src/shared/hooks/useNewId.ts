import { Buffer } from 'buffer';
import { useCallback, useState } from 'react';
import { useServices } from '../services/services';

/** A version 4 UUID from 16 random bytes. */
const uuidFrom = (bytes: Uint8Array): string => {
  const hex = Buffer.from(bytes).toString('hex');

  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
};

/** Makes the ids that let the server recognize a repeated request. */
export const useNewId = () => {
  const { device } = useServices();
  return useCallback(() => uuidFrom(device.randomBytes(16)), [device]);
};

/** One new id for as long as the component is mounted, so that saving again adds nothing. */
export const useFormId = (): string => {
  const newId = useNewId();
  const [id] = useState(() => newId());
  return id;
};
