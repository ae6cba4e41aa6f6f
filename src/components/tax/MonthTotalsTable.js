import { get, useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeLoggedAmounts } from '../../presenters/tax/monthTotals';
import { formatMonthName, formatShortMonth } from '../../utils/formatDate';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import FieldError from '../forms/FieldError';
import TextField from '../forms/TextField';
import TextFieldRow from '../forms/TextFieldRow';

const COLUMNS = [
  { fieldName: 'incomeYen', heading: 'Income', detail: '収入金額', placeholder: 'Income' },
  {
    fieldName: 'withholdingYen',
    heading: 'Tax withheld',
    detail: '源泉徴収税額',
    placeholder: 'Withheld',
  },
];

function MonthRow({ index, month: { period, logged }, hasLargeText }) {
  const { tw } = useTheme();
  const { formatYen } = useYenFormatter();
  const { trigger } = useFormContext();
  const names = COLUMNS.map(({ fieldName }) => `months.${index}.${fieldName}`);
  const { errors } = useFormState({ name: names });
  const hint = describeLoggedAmounts(logged, formatYen);
  const fields = COLUMNS.map(({ heading, placeholder }, columnIndex) => ({
    name: names[columnIndex],
    label: `${formatMonthName(period)} ${heading.toLowerCase()}`,
    unit: 'yen',
    placeholder,
    // The two amounts are validated against each other, so leaving either validates both.
    onBlur: () => trigger(names),
  }));
  if (hasLargeText) return <TextFieldRow fields={fields} hint={hint} />;

  const invalidFields = fields.filter(({ name }) => get(errors, name));
  return (
    <View style={tw`flex-row`}>
      <AppText variant="strong" style={tw`w-12 pt-3.5`}>
        {formatShortMonth(period)}
      </AppText>
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row gap-2`}>
          {fields.map(({ label, ...field }) => (
            <View key={field.name} style={tw`flex-1`}>
              <TextField aria-label={label} shouldShowError={false} {...field} />
            </View>
          ))}
        </View>
        {invalidFields.map(({ name, label }) => (
          <FieldError key={name} message={`${label}: ${get(errors, name).message}`} />
        ))}
        {hint && <Caption>{hint}</Caption>}
      </View>
    </View>
  );
}

/** The two inputs of each result of listMonthTotals. Under large text they stack, with a label each. */
export default function MonthTotalsTable({ months }) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={tw`gap-2`}>
      {!hasLargeText && (
        <View style={tw`flex-row gap-2 pl-12`}>
          {COLUMNS.map(({ heading, detail }) => (
            <View key={heading} style={tw`flex-1`}>
              <AppText variant="label">{heading}</AppText>
              <Caption>{detail}</Caption>
            </View>
          ))}
        </View>
      )}
      {months.map((month, index) => (
        <MonthRow key={month.period} index={index} month={month} hasLargeText={hasLargeText} />
      ))}
    </View>
  );
}
