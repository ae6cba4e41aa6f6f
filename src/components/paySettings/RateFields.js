import { RATE_FIELD_NAMES } from '../../domain/pay/commission';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import TextFieldRow from '../forms/TextFieldRow';

const FIELDS = Object.entries(RATE_FIELD_NAMES).map(([customerType, name]) => ({
  name,
  label: CUSTOMER_TYPE_LABELS[customerType],
  unit: 'percent',
}));

export default function RateFields({ hint }) {
  return <TextFieldRow fields={FIELDS} hint={hint} />;
}
