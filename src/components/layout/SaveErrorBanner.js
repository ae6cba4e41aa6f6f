import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { SAVE_ERROR_MESSAGE } from '../../presenters/messages';
import InlineAction from '../common/InlineAction';
import Notice from '../common/Notice';

const CONSEQUENCE = 'Closing the app now loses your change.';

export default function SaveErrorBanner() {
  const { tw } = useTheme();
  const { retrySave } = useActions();
  const hasSaveError = useAppStore(
    (state) => state.hasAppDataSaveError || state.hasPreferencesSaveError,
  );
  useAnnouncement(useIsFocused() && hasSaveError && `${SAVE_ERROR_MESSAGE}. ${CONSEQUENCE}`);
  if (!hasSaveError) return null;
  return (
    <View style={tw`px-4 py-2`}>
      <Notice role="alert" icon="warning-outline" message={SAVE_ERROR_MESSAGE} detail={CONSEQUENCE}>
        <InlineAction label="Retry" color="warning" onPress={retrySave} />
      </Notice>
    </View>
  );
}
