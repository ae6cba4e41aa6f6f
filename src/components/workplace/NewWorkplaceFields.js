import { TEMPLATE_ICONS } from '../../constants/icons';
import { TEMPLATES } from '../../domain/edits/templates';
import { TEMPLATE_LABELS } from '../../presenters/labels';
import { formatRateRange } from '../../presenters/workplaceSummary';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import ChoiceField from '../forms/ChoiceField';
import TextField from '../forms/TextField';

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
