import { useWindowDimensions } from 'react-native';

import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import TextFieldRow from '../forms/TextFieldRow';

// In a narrower window, a third of the row cannot hold five digits beside the yen sign.
const MIN_WIDTH_WITH_PREFIX = 360;

/** The three inputs of the fixed pay at `path`. A screen reader names them by `subject`. */
export default function PayByTypeFields({ path, subject }) {
  const { width } = useWindowDimensions();
  const fields = Object.entries(CUSTOMER_TYPE_LABELS).map(([customerType, label]) => ({
    name: `${path}.${customerType}`,
    label,
    'aria-label': `${subject}, ${label}`,
    unit: 'yen',
    ...(width < MIN_WIDTH_WITH_PREFIX && { prefix: null }),
  }));
  return <TextFieldRow fields={fields} />;
}
