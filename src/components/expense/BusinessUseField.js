import { useWatch } from 'react-hook-form';

import { calculateBusinessAmount, DEFAULT_BUSINESS_USE_PCT } from '../../domain/pay/businessUse';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import TextField from '../forms/TextField';
import { expenseAmountsSchema } from './expenseFormSchema';

export default function BusinessUseField() {
  const { formatYen } = useYenFormatter();
  const [amountYen, businessUsePct] = useWatch({ name: ['amountYen', 'businessUsePct'] });
  const { data: amounts } = expenseAmountsSchema.safeParse({ amountYen, businessUsePct });
  const hint =
    amounts && amounts.businessUsePct !== DEFAULT_BUSINESS_USE_PCT
      ? `${formatYen(calculateBusinessAmount(amounts))} of ${formatYen(amounts.amountYen)} counts as an expense.`
      : '家事按分: lower it for something that you also use privately.';
  return (
    <TextField
      name="businessUsePct"
      label="Used for work"
      unit="percent"
      placeholder={String(DEFAULT_BUSINESS_USE_PCT)}
      hint={hint}
    />
  );
}
