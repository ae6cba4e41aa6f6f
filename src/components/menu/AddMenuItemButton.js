import { useNavigation } from '@react-navigation/native';

import Button from '../common/Button';
import { MENU_KINDS } from './menuKinds';

export default function AddMenuItemButton({ collectionName, workplaceId }) {
  const navigation = useNavigation();
  const { noun, editorRoute } = MENU_KINDS[collectionName];
  return (
    <Button
      icon="add"
      label={`Add ${noun}`}
      onPress={() => navigation.navigate(editorRoute, { workplaceId })}
    />
  );
}
