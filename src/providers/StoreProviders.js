import {Provider, useSelector} from 'react-redux';
import {CurrencyContext} from '~context/CurrencyContext';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import InterfaceProviders from './InterfaceProviders';

const SettingsProviders = ({notice, children}) => {
  const {appearance, currency} = useSelector(selectSettings);
  return (
    <CurrencyContext value={currency}>
      <InterfaceProviders appearance={appearance} notice={notice}>
        {children}
      </InterfaceProviders>
    </CurrencyContext>
  );
};

/** The Redux `store`, and the providers that follow its settings. */
const StoreProviders = ({store, notice, children}) => (
  <Provider store={store}>
    <SettingsProviders notice={notice}>{children}</SettingsProviders>
  </Provider>
);

export default StoreProviders;
