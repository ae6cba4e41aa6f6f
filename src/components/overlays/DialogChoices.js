import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

function Choice({ choice: { title, caption, amountYen }, isSelected, onPress }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const hasAmount = amountYen !== undefined;
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinAccessibilityLabel(title, hasAmount && formatSpokenYen(amountYen), caption)}
      onPress={onPress}
      style={tw.style(
        'flex-row items-center gap-3 rounded-card border px-3.5 py-2.5',
        isSelected ? 'border-accent bg-tintLight' : 'border-border',
      )}
    >
      <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} size={24} color={color} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row justify-between gap-3`}>
          <AppText variant="strong" color={color} style={tw`shrink`}>
            {title}
          </AppText>
          {hasAmount && <Amount amountYen={amountYen} variant="strong" color={color} />}
        </View>
        {Boolean(caption) && <Caption>{caption}</Caption>}
      </View>
    </Touchable>
  );
}

/** `choices` are `{ value, title, caption, amountYen }`; the last two are optional. */
export default function DialogChoices({ label, choices, value, onChange }) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`gap-2`}>
      {choices.map((choice) => (
        <Choice
          key={choice.title}
          choice={choice}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
