import { get, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import FieldError from '../forms/FieldError';
import TextField from '../forms/TextField';
import PayByTypeFields from '../menu/PayByTypeFields';

/** One course of the fixed pay table. `path` names its value in the form. */
export default function FixedPayRow({ course, path, isPayByType }) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { formatYen } = useYenFormatter();
  const name = `${path}.free`;
  const error = get(useFormState({ name }).errors, name);

  const heading = (
    <View style={tw`shrink grow`}>
      <AppText variant="strong">{course.name}</AppText>
      <Caption>{`Customer pays ${formatYen(course.priceYen)}`}</Caption>
    </View>
  );

  if (isPayByType) {
    return (
      <View style={tw`gap-1.5`}>
        {heading}
        <PayByTypeFields path={path} subject={course.name} />
      </View>
    );
  }
  return (
    <View style={tw`gap-1.5`}>
      <View style={hasLargeText ? tw`gap-1.5` : tw`flex-row items-center gap-3`}>
        {heading}
        <View style={!hasLargeText && tw`w-28`}>
          <TextField name={name} aria-label={course.name} unit="yen" shouldShowError={false} />
        </View>
      </View>
      {error && <FieldError message={`${course.name}: ${error.message}`} />}
    </View>
  );
}
