import type { User } from '@andante/contract/account';
import { createContext } from 'react';
import { useProvided } from '../../utils/useProvided';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, on any screen behind sign-in. */
export const useUser = () => useProvided(UserContext);

export const useIsMember = (): boolean => useUser().role === 'member';
