import { useWatch } from 'react-hook-form';

import { RATE_FIELD_NAMES } from '../../domain/pay/commission';
import { CUSTOMER_TYPE_LABELS, PAY_METHOD_LABELS } from '../../presenters/labels';
import Card from '../common/Card';
import ChoiceField from '../forms/ChoiceField';
import TextField from '../forms/TextField';
import TextFieldRow from '../forms/TextFieldRow';

const PAY_METHOD_CHOICES = [
  { value: 'salesShare', title: PAY_METHOD_LABELS.salesShare, caption: 'A % of each course' },
  { value: 'hourly', title: PAY_METHOD_LABELS.hourly, caption: 'A rate for your time' },
];

const RATE_FIELDS = Object.entries(RATE_FIELD_NAMES).map(([customerType, name]) => ({
  name,
  label: CUSTOMER_TYPE_LABELS[customerType],
  unit: 'percent',
}));

const RATE_HINT = [
  'Your share of the course price.',
  'Nominated (指名): asked for you.',
  'Regular (本指名): came back for you.',
].join('\n');

export default function PayMethodCard() {
  const payMethod = useWatch({ name: 'payMethod' });
  return (
    <Card>
      <ChoiceField
        name="payMethod"
        label="How you are paid"
        labelVariant="title"
        choices={PAY_METHOD_CHOICES}
      />
      {payMethod === 'hourly' ? (
        <TextField
          name="hourlyRateYen"
          label="Hourly rate"
          unit="yen"
          hint="Paid for the minutes of each course and its extension."
        />
      ) : (
        <TextFieldRow fields={RATE_FIELDS} hint={RATE_HINT} />
      )}
    </Card>
  );
}
