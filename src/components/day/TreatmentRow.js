import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import { formatQuantity, joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import RecordRow from '../common/RecordRow';
import CustomerTypeBadge from '../treatment/CustomerTypeBadge';

// Cash is the usual method, and has no caption.
const PAYMENT_CAPTIONS = { card: 'Card', split: 'Cash and card' };

function formatOptionSummary(options) {
  return options.length > 1 ? formatQuantity(options.length, 'option') : options[0]?.name;
}

function TreatmentRow({ treatment }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { startTime, courseNameSnap, customerType, extensionMinutes } = treatment;
  const customerLabel = CUSTOMER_TYPE_LABELS[customerType];
  const caption = joinCaption(
    formatOptionSummary(treatment.optionSnap),
    extensionMinutes > 0 && `+${extensionMinutes} min`,
    PAYMENT_CAPTIONS[treatment.paymentMethod],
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
        <CustomerTypeBadge customerType={customerType} />
        {caption !== '' && <Caption style={tw`shrink`}>{caption}</Caption>}
      </View>
      {treatment.note !== '' && <Caption numberOfLines={1}>{treatment.note}</Caption>}
    </RecordRow>
  );
}

export default memo(TreatmentRow);
