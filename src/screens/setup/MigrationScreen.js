import { ActivityIndicator } from 'react-native';

import StatusLayout from '../../components/layout/StatusLayout';
import { useTheme } from '../../hooks/useTheme';

const TITLE = 'Updating your records…';

export default function MigrationScreen() {
  const { tw, colors } = useTheme();
  return (
    <StatusLayout
      icon="sync-outline"
      title={TITLE}
      message="This version of Tedori keeps them in a new way. Your figures stay the same."
    >
      <ActivityIndicator aria-label={TITLE} size="large" color={colors.accent} style={tw`mb-12`} />
    </StatusLayout>
  );
}
