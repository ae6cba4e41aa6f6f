import { TEMPLATE_ICONS } from '../../constants/icons';
import { TEMPLATE_LABELS } from '../../constants/labels';
import { TEMPLATES } from '../../domain/templates';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import ChoiceField from '../forms/ChoiceField';
import TextField from '../forms/TextField';
import { formatRateRange } from './workplaceSummary';

const TEMPLATE_CHOICES = Object.entries(TEMPLATES).map(([value, { courses, payFields }]) => ({
  value,
  icon: TEMPLATE_ICONS[value],
  title: TEMPLATE_LABELS[value],
  caption:
    value === 'custom'
      ? 'Set your own'
      : joinCaption(formatQuantity(courses.length, 'course'), formatRateRange(payFields)),
}));

export default function NewWorkplaceFields() {
  return (
    <>
      <ChoiceField
        name="template"
        label="What kind of work do you do?"
        choices={TEMPLATE_CHOICES}
      />
      <TextField name="name" label="Workplace name" placeholder="The salon’s name, or a nickname" />
    </>
  );
}
