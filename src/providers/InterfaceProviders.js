import {ThemeProvider} from '~context/ThemeContext';
import DialogProvider from './DialogProvider';
import ToastProvider from './ToastProvider';

/** The theme, toasts and dialogs. None of them needs the store. */
const InterfaceProviders = ({appearance, notice, children}) => (
  <ThemeProvider appearance={appearance}>
    <ToastProvider notice={notice}>
      <DialogProvider>{children}</DialogProvider>
    </ToastProvider>
  </ThemeProvider>
);

export default InterfaceProviders;
