import { useWatch } from 'react-hook-form';

import { suggestWithholding } from '../../domain/pay/withholding';
import { useAppData } from '../../hooks/useAppStore';
import { TOTAL_LABELS } from '../../presenters/labels';
import { toInputText } from '../../utils/formatText';
import { yenInput } from '../forms/inputSchemas';
import LimitedAmountField from '../forms/LimitedAmountField';
import { useSuggestedValue } from '../forms/useSuggestedValue';

/** The tax withheld from other pay. It follows the amount and the date's terms until it is edited. */
export default function WithholdingField() {
  const appData = useAppData();
  const [kind, workplaceId, date, amountText] = useWatch({
    name: ['kind', 'workplaceId', 'date', 'amountYen'],
  });
  const { data: amountYen = 0 } = yenInput.safeParse(amountText);
  const suggestedYen = suggestWithholding(appData, { workplaceId, date, amountYen });
  useSuggestedValue('withholdingYen', toInputText(suggestedYen, 0));

  if (kind !== 'otherIncome') return null;
  return (
    <LimitedAmountField
      name="withholdingYen"
      label={TOTAL_LABELS.withholdingYen}
      hint="源泉徴収: change it if the salon withheld another amount."
    />
  );
}
