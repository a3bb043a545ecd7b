import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {indexJobPages} from '~redux/selectors/historySelectors';
import {selectJobPages} from '~redux/selectors/jobSelectors';

const START_DELAY_MS = 300;
const PAGES_PER_TASK = 4;

/** Builds the search index in short tasks, so the first keystroke need not. */
const useSearchIndexPreload = () => {
  const store = useStore();
  useEffect(() => {
    const remainingPages = Object.values(selectJobPages(store.getState()));
    let timer;
    const indexNextPages = () => {
      indexJobPages(remainingPages.splice(0, PAGES_PER_TASK));
      if (remainingPages.length > 0) {
        timer = setTimeout(indexNextPages);
      }
    };
    timer = setTimeout(indexNextPages, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);
};

export default useSearchIndexPreload;
