import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** Whether the PIN lock or another screen covers this one. A Modal draws above any cover, so it must hide itself. */
export const useIsCovered = () => useContext(CoveredContext);
