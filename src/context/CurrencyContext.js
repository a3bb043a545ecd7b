import {createContext, useContext} from 'react';
import {formatAmount} from '~domain/money';
import {DEFAULT_SETTINGS} from '~domain/settings';

export const CurrencyContext = createContext(DEFAULT_SETTINGS.currency);

export const useCurrency = () => {
  const currencySymbol = useContext(CurrencyContext);
  const formatCents = cents => formatAmount(cents, currencySymbol);
  return {currencySymbol, formatCents};
};
