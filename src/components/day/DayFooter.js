import { useNavigation } from '@react-navigation/native';

import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import AddAgainChips from './AddAgainChips';

/** Toasts stay above the footer, so a tap that misses Undo cannot land on a chip. */
export default function DayFooter({ workplace, date }) {
  const navigation = useNavigation();
  const openForm = (routeName) =>
    navigation.navigate(routeName, { workplaceId: workplace.id, date });
  return (
    <>
      <AddAgainChips workplace={workplace} date={date} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="add"
          label="Expense"
          aria-label="Add expense"
          onPress={() => openForm('ExpenseForm')}
        />
        <Button
          icon="add"
          label="Treatment"
          aria-label="Add treatment"
          onPress={() => openForm('TreatmentForm')}
        />
      </ButtonRow>
    </>
  );
}
