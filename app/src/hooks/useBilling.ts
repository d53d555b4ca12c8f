import {standInBilling} from '@deckbuilder/core/account/billing';
import {useMemo} from 'react';
import {useServices} from '@/context/services';
import {storeBilling} from '@/services/billing';

/** Undefined where nothing can be bought. */
export function useBilling() {
  const {accountId, config} = useServices();
  return useMemo(
    () => (config.localMode ? standInBilling(accountId) : storeBilling(accountId)),
    [accountId, config.localMode],
  );
}
