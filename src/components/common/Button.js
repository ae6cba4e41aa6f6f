import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { classes: 'min-h-12 bg-primary', color: 'onPrimary' },
  danger: { classes: 'min-h-12 bg-dangerButton', color: 'onPrimary' },
  outline: { classes: 'min-h-12 border border-accent bg-surface', color: 'accent' },
  text: { classes: '', color: 'accent' },
  dangerText: { classes: '', color: 'danger' },
};

export default function Button({ label, icon, variant = 'primary', style, ...props }) {
  const { tw } = useTheme();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        tw`flex-row items-center justify-center gap-1.5 rounded-button px-3 py-2 ${classes}`,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="title" color={color} isCompact style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
