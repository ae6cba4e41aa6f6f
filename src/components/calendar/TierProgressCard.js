import { View } from 'react-native';

import { calculateTierProgress } from '../../domain/reports/calendar/tierProgress';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeTierProgress } from '../../presenters/calendar/tierProgress';
import { joinCaption } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';

/** Renders nothing for a workplace without steps. */
export default function TierProgressCard({ workplace, month, shouldNameWorkplace }) {
  const { tw } = useTheme();
  const { formatYen } = useYenFormatter();
  const progress = calculateTierProgress(useAppData(), {
    period: month,
    workplaceId: workplace.id,
  });
  if (!progress) return null;

  const { tierMeasure, nextTier } = progress;
  const { title, caption } = describeTierProgress(progress, formatYen);
  return (
    <Card style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText variant="strong" style={tw`min-w-1/2 flex-1`}>
          {title}
        </AppText>
        {nextTier?.gainYen > 0 && (
          <Amount
            amountYen={nextTier.gainYen}
            format="formatSignedYen"
            variant="strong"
            color="accent"
          />
        )}
        {!nextTier && <Icon name="checkmark-circle" />}
      </View>
      <ProgressBar fraction={nextTier ? tierMeasure / nextTier.minimum : 1} />
      <Caption>{joinCaption(shouldNameWorkplace && workplace.name, caption)}</Caption>
    </Card>
  );
}
