import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRestore } from '../../components/backup/useRestore';
import AppLogo from '../../components/common/AppLogo';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import Screen from '../../components/layout/Screen';
import NewWorkplaceFields from '../../components/workplace/NewWorkplaceFields';
import { useNewWorkplaceForm } from '../../components/workplace/useNewWorkplaceForm';
import { useTheme } from '../../hooks/useTheme';
import { DISCLAIMER } from '../../presenters/labels';

export default function FirstRunScreen() {
  const { tw, colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { form, submitForm } = useNewWorkplaceForm();
  const { restoreFromFile } = useRestore();

  const welcome = (
    <LinearGradient colors={[colors.tintMedium, colors.page]} style={tw`gap-3 px-4 pt-5`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <AppLogo size={42} />
        <AppText variant="heading">Tedori</AppText>
      </View>
      <AppText role="heading" variant="display">
        {'Know what you\n'}
        <AppText variant="display" color="accent">
          take home.
        </AppText>
      </AppText>
      <AppText color="muted">
        Log a treatment and see your pay at once. Your records stay on this phone.
      </AppText>
    </LinearGradient>
  );

  const footer = (
    <View style={tw`gap-1`}>
      <Button
        label="Start tracking"
        icon="arrow-forward"
        style={tw`flex-row-reverse`}
        onPress={submitForm}
      />
      <Button variant="text" label="Restore from a backup" onPress={restoreFromFile} />
    </View>
  );

  return (
    <FormProvider {...form}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Screen
        header={<View style={[tw`bg-tintMedium`, { height: insets.top }]} />}
        hero={welcome}
        footer={footer}
        isFooterPlain
      >
        <NewWorkplaceFields />
        <Caption style={tw`-mb-3 mt-auto text-center`}>{DISCLAIMER}</Caption>
      </Screen>
    </FormProvider>
  );
}
