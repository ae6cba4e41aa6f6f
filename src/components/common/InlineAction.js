import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A text control at the end of a notice, a toast or a label. */
export default function InlineAction({ label, color = 'accent', ...props }) {
  const { tw } = useTheme();
  return (
    <Touchable style={tw`min-w-11 items-center justify-center px-1`} {...props}>
      <AppText variant="strong" color={color} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}
