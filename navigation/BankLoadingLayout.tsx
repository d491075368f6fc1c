import type {ReactElement} from 'react';
import {LoadingIndicator} from '../components/LoadingIndicator';
import {useAppState} from '../lib/store/hooks';

/** The layout of a screen that needs every topic. It waits while a large bank loads. */
export function renderAfterBankLoad({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <BankLoadingLayout>{children}</BankLoadingLayout>;
}

function BankLoadingLayout({children}: {children: ReactElement}): ReactElement {
  const isBankLoading = useAppState(state => state.isBankLoading);
  return isBankLoading ? <LoadingIndicator /> : children;
}
