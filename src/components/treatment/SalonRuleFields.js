import { useWatch } from 'react-hook-form';

import { getDraftPayTerms, isExtensionPaid } from '../../domain/edits/treatmentDraft';
import { getPayCycle } from '../../domain/pay/payTermsHistory';
import { useAppData, useWorkplace } from '../../hooks/useAppStore';
import ExtensionField from './ExtensionField';
import PaymentFields from './PaymentFields';

/** The fields that only some terms need. */
export default function SalonRuleFields({ storedTreatment }) {
  const appData = useAppData();
  const [workplaceId, date, shouldUseCurrentTerms] = useWatch({
    name: ['workplaceId', 'date', 'shouldUseCurrentTerms'],
  });
  const workplace = useWorkplace(workplaceId);
  const draft = { id: storedTreatment?.id, workplaceId, date, shouldUseCurrentTerms };
  const payTerms = getDraftPayTerms(appData, draft);
  return (
    <>
      <ExtensionField
        // An extension that only the current terms pay is a reason to switch to them.
        isPaid={isExtensionPaid(payTerms) || isExtensionPaid(workplace)}
        unitMinutes={payTerms.extensionUnitMinutes}
      />
      <PaymentFields isPaidDaily={getPayCycle(appData, draft) === 'daily'} />
    </>
  );
}
