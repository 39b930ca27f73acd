import { fetchBankAccount, fetchBankSetupLink, fetchPayouts } from '../api/payouts';
import { refetchQueries, useApiQuery, usePagedQuery } from './server';
import { useProcessorPage } from './useProcessorPage';

const PAYOUT_LIST_KEY = ['payouts', 'list'];
const BANK_ACCOUNT_KEY = ['payouts', 'bank'];

const selectTotals = ({ pages }) => pages[0].totals;

export const refetchPayouts = (queryClient) => refetchQueries(queryClient, PAYOUT_LIST_KEY);

export const usePayouts = () => usePagedQuery(PAYOUT_LIST_KEY, fetchPayouts);
export const usePayoutTotals = () => usePagedQuery(PAYOUT_LIST_KEY, fetchPayouts, { select: selectTotals });

/** `data.label` is null until the provider has set up a bank account. */
export const useBankAccount = () => useApiQuery(BANK_ACCOUNT_KEY, fetchBankAccount);
/** True only when the processor has confirmed that there is no account: false while loading or after an error. */
export const useNeedsBankSetup = () => useBankAccount().data?.label === null;
export const useBankSetupPage = () =>
  useProcessorPage('set up your bank', fetchBankSetupLink, BANK_ACCOUNT_KEY);
