import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';

/** A live example above the Save button. `example` is undefined while a field is invalid. */
export default function ExampleFooter({ example, saveLabel, onSave }) {
  const { tw } = useTheme();
  return (
    <>
      <AppText color={example ? 'accent' : 'muted'} isCompact style={tw`text-center`}>
        {example ?? 'Complete every field to see an example'}
      </AppText>
      <Button label={saveLabel} onPress={onSave} />
    </>
  );
}
