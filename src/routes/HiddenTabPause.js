import {useNavigation, useRoute} from '@react-navigation/native';
import {useMemo} from 'react';
import {Provider, useStore} from 'react-redux';

/**
 * Returns a view of `store` whose state advances only while the tab is
 * selected.
 */
const createTabStore = (store, navigation, routeKey) => {
  let state = store.getState();
  return {
    ...store,
    getState: () => {
      const {routes, index} = navigation.getState();
      if (routes[index].key === routeKey) {
        state = store.getState();
      }
      return state;
    },
    subscribe: listener => {
      const removers = [
        store.subscribe(listener),
        navigation.addListener('focus', listener),
      ];
      return () => removers.forEach(removeListener => removeListener());
    },
  };
};

/** Makes a save recompute and render only the selected tab, not all five. */
const HiddenTabPause = ({children}) => {
  const store = useStore();
  const navigation = useNavigation();
  const {key} = useRoute();
  const tabStore = useMemo(
    () => createTabStore(store, navigation, key),
    [store, navigation, key],
  );
  return <Provider store={tabStore}>{children}</Provider>;
};

export default HiddenTabPause;
