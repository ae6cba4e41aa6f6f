import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import Badge from '../common/Badge';

const CUSTOMER_TYPE_TONES = { free: 'neutral', nominated: 'info', regular: 'warning' };

export default function CustomerTypeBadge({ customerType }) {
  return (
    <Badge label={CUSTOMER_TYPE_LABELS[customerType]} tone={CUSTOMER_TYPE_TONES[customerType]} />
  );
}
