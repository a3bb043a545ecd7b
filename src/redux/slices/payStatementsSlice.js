import {createSlice} from '@reduxjs/toolkit';

const payStatementsSlice = createSlice({
  name: 'payStatements',
  initialState: {},
  reducers: {},
});

export default payStatementsSlice.reducer;
