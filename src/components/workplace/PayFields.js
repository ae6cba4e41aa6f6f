import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import TextFieldRow from '../forms/TextFieldRow';
import PayMethodCard from './PayMethodCard';
import TiersCard from './TiersCard';

const NOMINATION_FEE_FIELDS = [
  { name: 'nominationFeeYen', label: 'Fee', unit: 'yen' },
  { name: 'nominationFeeSharePct', label: 'Your share', unit: 'percent' },
];

export default function PayFields({ workplaceId }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const [payMethod, isWithholdingOn] = useWatch({ name: ['payMethod', 'withholdingOn'] });
  return (
    <>
      <PayMethodCard />
      <Card
        title="Nominations"
        caption="指名料: what a customer pays to ask for you, and how much of it you keep."
      >
        <TextFieldRow fields={NOMINATION_FEE_FIELDS} />
      </Card>
      {payMethod === 'salesShare' && <TiersCard />}
      <ListCard>
        <SwitchField
          name="withholdingOn"
          icon="receipt-outline"
          title="Tax withheld at source"
          caption="源泉徴収: the salon keeps back income tax. Many do not."
        />
        {isWithholdingOn && (
          <View style={tw`py-3`}>
            <TextField
              name="withholdingPct"
              label="Withholding rate"
              unit="percent"
              hint="Usually 10.21% of your pay."
            />
          </View>
        )}
        <ListRow
          icon="list-outline"
          title="More salon rules"
          caption="Daily pay, salon fee, guarantee, extensions"
          onPress={() => navigation.navigate('SalonRules', { workplaceId })}
        />
      </ListCard>
    </>
  );
}
