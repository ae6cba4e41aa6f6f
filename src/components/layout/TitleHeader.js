import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import HeaderBar from './HeaderBar';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

function Subtitle({ text, action }) {
  const { tw } = useTheme();
  const caption = (
    <Caption color="headerLabel" isCompact numberOfLines={1} style={tw`shrink text-center`}>
      {text}
    </Caption>
  );

  if (!action) return caption;
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(action.label, text)}
      onPress={action.onPress}
      // The touch target extends over the title.
      style={tw`-mt-6 max-w-full flex-row items-center gap-1 self-center px-3 pt-6`}
    >
      {caption}
      <Icon name="caret-down" size={11} color="headerLabel" />
    </Touchable>
  );
}

/**
 * `exit` is 'back', 'close' or null. `action` is one icon button at the end. `subtitleAction`,
 * `{ label, onPress }`, makes the subtitle a control that opens a picker.
 */
export default function TitleHeader({ title, subtitle, subtitleAction, exit = 'back', action }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <HeaderBar style={tw`px-1.5`}>
      <View style={tw`w-11`}>
        {exit && (
          <IconButton
            {...EXIT_BUTTONS[exit]}
            color="onPrimary"
            size={24}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={tw`flex-1`}>
        <AppText
          role="heading"
          variant="title"
          color="onPrimary"
          isCompact
          numberOfLines={1}
          style={tw`text-center`}
        >
          {title}
        </AppText>
        {subtitle && <Subtitle text={subtitle} action={subtitleAction} />}
      </View>
      <View style={tw`w-11`}>{action}</View>
    </HeaderBar>
  );
}
