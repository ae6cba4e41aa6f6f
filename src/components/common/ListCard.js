import { useTheme } from '../../hooks/useTheme';
import Card from './Card';
import DividedList from './DividedList';

export default function ListCard({ children }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`py-0`}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
