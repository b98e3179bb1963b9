import { type Context, useContext } from 'react';

/** Reads a context that has no default. */
export const useProvided = <Value>(context: Context<Value | null>): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This component is outside a provider that it needs');
  }
  return value;
};
