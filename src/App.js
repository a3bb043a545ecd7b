import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from '~components/feedback/ErrorBoundary';
import {PersistenceContext} from '~context/PersistenceContext';
import {ServicesContext} from '~context/ServicesContext';
import useStoreLoader from '~hooks/useStoreLoader';
import InterfaceProviders from '~providers/InterfaceProviders';
import StoreProviders from '~providers/StoreProviders';
import RootStack from '~routes/RootStack';
import LoadErrorScreen from '~screens/recovery/LoadErrorScreen';

const Recovery = ({cause, notice, onRetry}) => (
  <InterfaceProviders appearance="system" notice={notice}>
    <LoadErrorScreen cause={cause} onRetry={onRetry} />
  </InterfaceProviders>
);

const AppContent = ({services: {storage, splash}}) => {
  const {loadId, openedStore, errorCause, notice, reloadApp, replaceDataSet} =
    useStoreLoader(storage);
  const isLoading = loadId === undefined;

  useEffect(() => {
    if (!isLoading) {
      splash.hideSplash();
    }
  }, [isLoading, splash]);

  if (isLoading) {
    return null;
  }
  return (
    <PersistenceContext key={loadId} value={{...openedStore, replaceDataSet}}>
      {openedStore ? (
        <ErrorBoundary
          fallback={<Recovery cause="renderError" onRetry={reloadApp} />}>
          <StoreProviders store={openedStore.store} notice={notice}>
            <RootStack />
          </StoreProviders>
        </ErrorBoundary>
      ) : (
        <Recovery cause={errorCause} notice={notice} onRetry={reloadApp} />
      )}
    </PersistenceContext>
  );
};

/** `services` holds every device capability; see docs/architecture.md. */
const App = ({services}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StatusBar barStyle="light-content" />
          <AppContent services={services} />
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
