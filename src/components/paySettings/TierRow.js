import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import IconButton from '../common/IconButton';
import TextField from '../forms/TextField';
import TextFieldRow from '../forms/TextFieldRow';

export default function TierRow({ index, onRemove }) {
  const { tw } = useTheme();
  const [payScheme, tierBasis, chosenUnit] = useWatch({
    name: ['payScheme', 'tierBasis', 'tierUnit'],
  });
  const tierUnit = payScheme === 'hourly' ? 'yen' : chosenUnit;
  const title = `Step ${index + 1}`;

  const minimumField = {
    name: `tiers.${index}.minimum`,
    label: `${title} from`,
    ...(tierBasis === 'sales' ? { unit: 'yen' } : { unit: 'count', suffix: 'a month' }),
  };
  const percentField = { name: `tiers.${index}.bonusPct`, unit: 'percent', prefix: '+' };
  const yenField = { name: `tiers.${index}.bonusYen`, unit: 'yen', prefix: '+¥' };
  const bonusField = { ...(tierUnit === 'yen' ? yenField : percentField), label: `${title} adds` };

  return (
    <View style={tw`-mr-3 flex-row items-start`}>
      <View style={tw`flex-1 gap-2`}>
        <TextFieldRow fields={[minimumField, bonusField]} />
        {tierUnit === 'both' && <TextField {...yenField} label={`${title} also adds`} />}
      </View>
      <IconButton
        icon="trash-outline"
        label={`Remove step ${index + 1}`}
        color="muted"
        style={tw`mt-7`}
        onPress={onRemove}
      />
    </View>
  );
}
