import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

/** Returns the functions of ToastProvider. */
export const useToast = () => useContext(ToastContext);
