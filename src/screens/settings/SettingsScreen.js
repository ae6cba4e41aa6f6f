import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import RecurrencesLink from '../../components/recurrence/RecurrencesLink';
import DataSection from '../../components/settings/DataSection';
import PrivacySection from '../../components/settings/PrivacySection';
import WorkplacesSection from '../../components/settings/WorkplacesSection';

export default function SettingsScreen({ navigation }) {
  return (
    <Screen header={<TitleHeader title="Settings" exit={null} />}>
      <WorkplacesSection />
      <RecurrencesLink />
      <DataSection />
      <PrivacySection />
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title="About Tedori"
          caption="Version, and what leaves this phone"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
