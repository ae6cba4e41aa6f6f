import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTheme } from '../../hooks/useTheme';
import { TOTAL_LABELS } from '../../presenters/labels';
import Figure from '../common/Figure';
import SaveButton from '../forms/SaveButton';
import CommissionBreakdown from './CommissionBreakdown';
import TermsNotice from './TermsNotice';
import { useTreatmentPreview } from './useTreatmentPreview';

/** The treatment form's footer. Its detail makes way for the keyboard; the commission stays. */
export default function CommissionPreview() {
  const { tw } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const preview = useTreatmentPreview();
  if (!preview) return <SaveButton />;

  return (
    <>
      {!isKeyboardVisible && (
        <>
          {preview.termsDifference && <TermsNotice termsDifference={preview.termsDifference} />}
          <CommissionBreakdown preview={preview} />
        </>
      )}
      <View style={tw`flex-row items-center gap-3`}>
        <Figure
          label={TOTAL_LABELS.commissionYen}
          amountYen={preview.commission.commissionYen}
          variant="heading"
          color="accent"
          isCompact
          style={tw`flex-1`}
        />
        <SaveButton style={tw`w-2/5`} />
      </View>
    </>
  );
}
