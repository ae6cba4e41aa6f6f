import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function InstructionsCard({ title, steps }) {
  const { tw } = useTheme();
  return (
    <Card title={title} style={tw`gap-2`}>
      {steps.map((step, index) => (
        <View key={step} style={tw`flex-row gap-2.5`}>
          <AppText variant="strong" color="accent">
            {index + 1}
          </AppText>
          <AppText style={tw`flex-1`}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}
