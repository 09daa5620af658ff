import { createContext } from 'react';

/** True inside a `SwipeableRow` whose actions are revealed. */
export const IsSwipedContext = createContext(false);
