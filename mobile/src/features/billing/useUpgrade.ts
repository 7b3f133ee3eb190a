import { useEffect, useRef, useState } from 'react';
import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services/ServicesContext';
import type { PurchaseOutcome } from '../../services/types';
import { useAccount, useRecords } from '../../store';
import { useFeedback } from '../../ui';

const PRO_PLAN_ID = 'pro';

export type UpgradeRequest = 'purchase' | 'restore';

export interface UpgradeResult {
  request: UpgradeRequest;
  outcome: PurchaseOutcome;
}

/** Closes the screen when the account becomes Pro, which lets `useDispatch` complete the interrupted save. */
function useCloseOnUpgrade(): void {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const entitlement = useRecords(data => data.profile.entitlement);
  const previousEntitlement = useRef(entitlement);

  useEffect(() => {
    const isUpgrade = previousEntitlement.current === 'free' && entitlement === 'pro';
    previousEntitlement.current = entitlement;
    if (!isUpgrade) return;
    showToast({ message: 'You’re on Pro. Thank you.' });
    navigation.goBack();
  }, [entitlement, navigation, showToast]);
}

/** Only the server writes the entitlement, so a purchase takes effect when a sync has pulled it. */
export function useUpgrade() {
  const { billing } = useServices();
  const { engine } = useAccount();
  const [pendingRequest, setPendingRequest] = useState<UpgradeRequest | null>(null);
  const [result, setResult] = useState<UpgradeResult | null>(null);

  useCloseOnUpgrade();
  useEffect(() => billing.onChange(() => void engine.syncNow()), [billing, engine]);

  async function requestUpgrade(request: UpgradeRequest): Promise<void> {
    setResult(null);
    setPendingRequest(request);
    const storeCall = request === 'purchase' ? billing.purchase(PRO_PLAN_ID) : billing.restore();
    const outcome = await storeCall.catch((): PurchaseOutcome => 'failed');
    if (outcome === 'pro') await engine.syncNow();
    setResult({ request, outcome });
    setPendingRequest(null);
  }

  return { requestUpgrade, pendingRequest, result };
}
