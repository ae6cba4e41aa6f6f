import { useWatch } from 'react-hook-form';

import { useYenFormatter } from '../../hooks/useYenFormatter';
import LimitedAmountField from '../forms/LimitedAmountField';
import SegmentedField from '../forms/SegmentedField';
import { useTreatmentPreview } from './useTreatmentPreview';

const PAYMENT_CHOICE_LABELS = { cash: 'Cash', card: 'Card or QR', split: 'Both' };

function CardSalesField() {
  const { formatYen } = useYenFormatter();
  const preview = useTreatmentPreview();
  const isBlank = useWatch({ name: 'cardSalesYen' }) === '';
  return (
    <LimitedAmountField
      name="cardSalesYen"
      label="Paid by card or QR"
      autoFocus={isBlank}
      hint={preview && !isBlank && `The other ${formatYen(preview.cashSalesYen)} is cash.`}
    />
  );
}

/** Cash matters only under daily pay. A split bill always shows, since its card part has a limit. */
export default function PaymentFields({ isPaidDaily }) {
  const isSplit = useWatch({ name: 'paymentMethod' }) === 'split';
  if (!isPaidDaily && !isSplit) return null;
  return (
    <>
      <SegmentedField
        name="paymentMethod"
        label="Customer paid by"
        labels={PAYMENT_CHOICE_LABELS}
      />
      {isSplit && <CardSalesField />}
    </>
  );
}
