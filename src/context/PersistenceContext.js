import {createContext, useContext} from 'react';

export const PersistenceContext = createContext(null);

/**
 * Returns `replaceDataSet(dataSet, message)` and, while a store is open, its
 * `saveAction(action)` and `getSavedState()`.
 */
export const usePersistence = () => useContext(PersistenceContext);
