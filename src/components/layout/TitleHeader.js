import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import IconButton from '../common/IconButton';
import HeaderBar from './HeaderBar';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** `exit` is 'back', 'close' or null. `action` is one icon button at the end. */
export default function TitleHeader({ title, subtitle, exit = 'back', action }) {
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
        {subtitle && (
          <Caption color="headerLabel" isCompact numberOfLines={1} style={tw`text-center`}>
            {subtitle}
          </Caption>
        )}
      </View>
      <View style={tw`w-11`}>{action}</View>
    </HeaderBar>
  );
}
