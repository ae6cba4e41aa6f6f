import TextField from '../../components/forms/TextField';
import TextFieldRow from '../../components/forms/TextFieldRow';
import { createOptionFormSchema } from '../../components/menu/menuFormSchemas';
import MenuItemEditor from '../../components/menu/MenuItemEditor';
import { toInputText } from '../../utils/formatText';

const NUMBER_FIELDS = [
  { name: 'priceYen', label: 'Price', unit: 'yen' },
  { name: 'sharePct', label: 'Your share', unit: 'percent' },
];

function toFormValues({ name = '', priceYen, sharePct = 100 }) {
  return { name, priceYen: toInputText(priceYen), sharePct: toInputText(sharePct) };
}

export default function OptionEditorScreen() {
  return (
    <MenuItemEditor
      collectionName="options"
      createSchema={createOptionFormSchema}
      toFormValues={toFormValues}
    >
      <TextField name="name" label="Name" />
      <TextFieldRow fields={NUMBER_FIELDS} hint="What the customer pays, and how much you keep." />
    </MenuItemEditor>
  );
}
