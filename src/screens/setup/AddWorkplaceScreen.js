import Caption from '../../components/common/Caption';
import FormScreen from '../../components/layout/FormScreen';
import NewWorkplaceFields from '../../components/workplace/NewWorkplaceFields';
import { useNewWorkplaceForm } from '../../components/workplace/useNewWorkplaceForm';
import { useOverlays } from '../../hooks/useOverlays';

export default function AddWorkplaceScreen({ navigation }) {
  const { showToast } = useOverlays();
  const screenForm = useNewWorkplaceForm({
    onAdded({ name }) {
      showToast({ message: `${name} added` });
      navigation.goBack();
    },
  });
  return (
    <FormScreen screenForm={screenForm} title="New workplace" saveLabel="Add workplace">
      <NewWorkplaceFields />
      <Caption>A template is only a start. You can change every rate, course and option.</Caption>
    </FormScreen>
  );
}
