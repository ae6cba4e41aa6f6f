import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** A plain link rather than a Button, since most therapists never need it. */
export default function AddPayItemButton({ onPress }) {
  const { tw } = useTheme();
  return (
    <Touchable onPress={onPress} style={tw`justify-center`}>
      <AppText color="accent" style={tw`text-center`}>
        Add other pay or a salon charge
      </AppText>
    </Touchable>
  );
}
