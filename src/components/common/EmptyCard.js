import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

export default function EmptyCard({ message }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`flex-row items-center p-3`}>
      <IconTile icon="leaf-outline" />
      <AppText style={tw`flex-1`}>{message}</AppText>
    </Card>
  );
}
