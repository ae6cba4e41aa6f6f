import { useNavigation } from '@react-navigation/native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** A quiet link, since most therapists never need it. `params` are those of PayItemForm. */
export default function AddPayItemButton({ params }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('PayItemForm', params)}
      style={tw`justify-center`}
    >
      <AppText color="accent" style={tw`text-center`}>
        Add other pay or a salon charge
      </AppText>
    </Touchable>
  );
}
