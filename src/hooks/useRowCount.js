import {useState} from 'react';

const BATCH_SIZE = 30;

/**
 * Returns how many rows of a long list to select, and `showMoreRows` for when
 * its end is reached. A new `listKey` starts again from the first batch.
 */
const useRowCount = listKey => {
  const [state, setState] = useState({listKey, rowCount: BATCH_SIZE});
  const rowCount = state.listKey === listKey ? state.rowCount : BATCH_SIZE;
  const showMoreRows = () =>
    setState({listKey, rowCount: rowCount + BATCH_SIZE});
  return {rowCount, showMoreRows};
};

export default useRowCount;
