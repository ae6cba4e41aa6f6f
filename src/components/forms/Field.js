import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import FieldError from './FieldError';

/** A label above a control, and its error or hint below. */
export default function Field({ label, hint, errorMessage, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : hint && <Caption>{hint}</Caption>}
    </View>
  );
}
