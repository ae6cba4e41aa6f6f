import ChoiceField from '../forms/ChoiceField';
import TextField from '../forms/TextField';
import TimeField from '../forms/TimeField';
import { NUMBER_KINDS } from './ruleValues';

/** The control for one of a salon rule's `fields`. */
export default function RuleField({ field }) {
  const { name, kind, label, choices, columnCount = 1, placeholder = '0' } = field;
  if (kind === 'choice') {
    return <ChoiceField name={name} label={label} choices={choices} columnCount={columnCount} />;
  }
  if (kind === 'time') return <TimeField name={name} label={label} />;
  return (
    <TextField name={name} label={label} unit={NUMBER_KINDS[kind].unit} placeholder={placeholder} />
  );
}
