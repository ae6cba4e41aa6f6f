import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import TextFieldRow from '../forms/TextFieldRow';

const BLANK_TIER = { minMonthlyNominations: '', bonusPct: '' };

function listTierFields(index) {
  return [
    {
      name: `tiers.${index}.minMonthlyNominations`,
      label: `Step ${index + 1} from`,
      unit: 'count',
      suffix: 'a month',
    },
    {
      name: `tiers.${index}.bonusPct`,
      label: `Step ${index + 1} adds`,
      unit: 'percent',
      prefix: '+',
    },
  ];
}

export default function TiersCard() {
  const { tw } = useTheme();
  const { fields: tiers, append, remove } = useFieldArray({ name: 'tiers' });
  const { clearErrors } = useFormContext();
  const { blockTouches } = useOverlays();

  function removeTier(index) {
    blockTouches();
    // The removed tier may be the one that another duplicated.
    clearErrors('tiers');
    remove(index);
  }

  return (
    <Card
      title="Steps"
      caption="スライド: your rate rises for the whole month once you reach a number of nominations. Only the highest step counts."
      style={tw`pb-1.5`}
    >
      {tiers.map((tier, index) => (
        <View key={tier.id} style={tw`-mr-3 flex-row items-start`}>
          <View style={tw`flex-1`}>
            <TextFieldRow fields={listTierFields(index)} />
          </View>
          <IconButton
            icon="trash-outline"
            label={`Remove step ${index + 1}`}
            color="muted"
            style={tw`mt-7`}
            onPress={() => removeTier(index)}
          />
        </View>
      ))}
      <Button
        variant="text"
        icon="add"
        label="Add a step"
        style={tw`-mt-2 self-start px-0`}
        onPress={() => append(BLANK_TIER)}
      />
    </Card>
  );
}
