import { useWatch } from 'react-hook-form';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { previewTreatment } from '../../domain/reports/treatmentPreview';
import { useAppData } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { TOTAL_LABELS } from '../../presenters/labels';
import { listPreviewLines } from '../../presenters/previewLines';
import Button from '../common/Button';
import Figure from '../common/Figure';
import LedgerRow from '../common/LedgerRow';
import { treatmentPreviewSchema } from './treatmentFormSchema';

const MAX_BREAKDOWN_HEIGHT_FRACTION = 0.18;

/** The treatment form's footer. The breakdown makes way for the keyboard; the total stays. */
export default function CommissionPreview({ onSave }) {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { clock } = useServices();
  const { formatYen } = useYenFormatter();
  const appData = useAppData();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { data: draft } = treatmentPreviewSchema.safeParse(useWatch());
  if (!draft) return <Button label="Save" onPress={onSave} />;

  const preview = previewTreatment(appData, draft, clock.getNow());
  return (
    <>
      {!isKeyboardVisible && (
        <ScrollView
          persistentScrollbar
          style={[
            tw`border-b border-border`,
            { maxHeight: height * MAX_BREAKDOWN_HEIGHT_FRACTION },
          ]}
          contentContainerStyle={tw`pb-1.5`}
        >
          {listPreviewLines(preview, formatYen).map((line, index) => (
            <LedgerRow key={index} line={line} />
          ))}
        </ScrollView>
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
        <Button label="Save" style={tw`w-2/5`} onPress={onSave} />
      </View>
    </>
  );
}
