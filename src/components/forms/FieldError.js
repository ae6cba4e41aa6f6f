import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import Caption from '../common/Caption';
import Icon from '../common/Icon';

export default function FieldError({ message }) {
  const { tw } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={tw`flex-row gap-1`}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Caption color="danger" style={tw`flex-1`}>
        {message}
      </Caption>
    </View>
  );
}
