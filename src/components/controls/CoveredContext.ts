import { createContext } from 'react';

/** True under the lock. Hiding a control does not keep a hardware keyboard from reaching it. */
export const CoveredContext = createContext(false);
