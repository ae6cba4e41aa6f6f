import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CUSTOMER_TYPE_LABELS, PAYMENT_METHOD_LABELS } from '../../presenters/labels';
import { formatQuantity, joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Caption from '../common/Caption';
import RecordRow from './RecordRow';

const CUSTOMER_TYPE_TONES = { free: 'neutral', nominated: 'info', regular: 'warning' };

function formatOptionSummary(options) {
  return options.length > 1 ? formatQuantity(options.length, 'option') : options[0]?.name;
}

export default function TreatmentRow({ treatment }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { startTime, courseNameSnap, customerType, extensionMinutes } = treatment;
  const customerLabel = CUSTOMER_TYPE_LABELS[customerType];
  const caption = joinCaption(
    formatOptionSummary(treatment.optionSnap),
    extensionMinutes > 0 && `+${extensionMinutes} min`,
    treatment.paymentMethod === 'card' && PAYMENT_METHOD_LABELS.card,
  );
  const timeTile = (
    <View style={tw`min-h-10 justify-center rounded-field bg-tintLight px-2`}>
      <AppText variant="strong" color="accent" isCompact>
        {startTime}
      </AppText>
    </View>
  );

  return (
    <RecordRow
      label={joinAccessibilityLabel(startTime, courseNameSnap, customerLabel, caption)}
      leading={timeTile}
      title={courseNameSnap}
      amountYen={treatment.commissionYen}
      onPress={() => navigation.navigate('TreatmentForm', { treatmentId: treatment.id })}
    >
      <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
        <Badge label={customerLabel} tone={CUSTOMER_TYPE_TONES[customerType]} />
        {caption !== '' && <Caption style={tw`shrink`}>{caption}</Caption>}
      </View>
      {treatment.note !== '' && <Caption numberOfLines={1}>{treatment.note}</Caption>}
    </RecordRow>
  );
}
