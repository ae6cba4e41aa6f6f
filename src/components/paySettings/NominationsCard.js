import { BASIC_SETTINGS } from '../../presenters/paySettings/basicSettings';
import Card from '../common/Card';
import TextFieldRow from '../forms/TextFieldRow';

const NOMINATION_FEE_FIELDS = [
  { name: 'nominationFeeYen', label: 'Fee', unit: 'yen' },
  { name: 'nominationFeeSharePct', label: 'Your share', unit: 'percent' },
];

const REGULAR_FEE_FIELDS = [
  {
    name: 'regularFeeYen',
    label: BASIC_SETTINGS.regularFee.label,
    unit: 'yen',
    placeholder: 'Same',
  },
  { name: 'regularFeeSharePct', label: 'Your share of it', unit: 'percent', placeholder: 'Same' },
];

export default function NominationsCard() {
  return (
    <Card
      title="Nominations"
      caption="指名料: what a customer pays to ask for you. Some salons charge regulars more (本指名料)."
    >
      <TextFieldRow fields={NOMINATION_FEE_FIELDS} />
      <TextFieldRow fields={REGULAR_FEE_FIELDS} />
    </Card>
  );
}
