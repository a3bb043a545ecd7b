import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);

/** Returns the functions of DialogProvider. */
export const useDialog = () => useContext(DialogContext);
