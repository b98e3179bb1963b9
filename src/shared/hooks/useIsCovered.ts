import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** Whether the PIN lock covers the app. A Modal draws above any cover, so it must hide itself. */
export const useIsCovered = () => useContext(CoveredContext);
