import { View } from 'react-native';

import { calculateTierProgress } from '../../domain/reports/tierProgress';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';

const REMAINING_NOUNS = { allNominations: 'more nomination', regularOnly: 'more regular' };

export default function TierProgressCard({ scope }) {
  const { tw } = useTheme();
  const progress = calculateTierProgress(useAppData(), scope);
  if (!progress?.nextTier) return null;

  const { tierBasis, tierMeasure } = progress;
  const { minimum, bonusPct, remainingMeasure, gainYen } = progress.nextTier;
  return (
    <Card style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText variant="strong" style={tw`min-w-1/2 flex-1`}>
          {`${formatQuantity(remainingMeasure, REMAINING_NOUNS[tierBasis])} to +${bonusPct}%`}
        </AppText>
        {gainYen > 0 && (
          <Amount amountYen={gainYen} format="formatSignedYen" variant="strong" color="accent" />
        )}
      </View>
      <ProgressBar fraction={tierMeasure / minimum} />
      <Caption>
        {joinCaption(
          `${tierMeasure} of ${minimum}`,
          gainYen > 0 && 'raises this month’s earlier treatments too',
        )}
      </Caption>
    </Card>
  );
}
