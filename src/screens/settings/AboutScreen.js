import { View } from 'react-native';

import appConfig from '../../../app.json';
import AppLogo from '../../components/common/AppLogo';
import AppText from '../../components/common/AppText';
import Caption from '../../components/common/Caption';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { useTheme } from '../../hooks/useTheme';
import { DISCLAIMER } from '../../presenters/labels';

export default function AboutScreen() {
  const { tw } = useTheme();
  return (
    <Screen header={<TitleHeader title="About" />}>
      <View style={tw`items-center gap-1 py-2`}>
        <AppLogo size={72} />
        <AppText variant="heading">Tedori</AppText>
        <Caption>{`Version ${appConfig.expo.version}`}</Caption>
      </View>
      <Notice icon="information-circle-outline" tone="accent" message={DISCLAIMER} />
      <Section title="Stays on this phone">
        <ListCard>
          <ListRow
            icon="phone-portrait-outline"
            title="Everything you enter"
            caption="There is no account and no server, and your records are left out of the phone’s cloud backup."
          />
        </ListCard>
      </Section>
      <Section title="Can leave this phone">
        <ListCard>
          <ListRow
            icon="share-outline"
            title="Files that you share"
            caption="A backup, CSV or PDF goes only where you send it."
          />
          <ListRow
            icon="swap-horizontal-outline"
            title="A transfer that you start"
            caption="Some Android phones include app data when you copy everything to a new phone."
          />
          <ListRow
            icon="bug-outline"
            title="Error reports"
            caption="If the app fails, it may send its version and where the fault happened. Never a name, note, date or amount."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
