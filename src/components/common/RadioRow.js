import Icon from './Icon';
import ListRow from './ListRow';

export default function RadioRow({ isSelected, ...props }) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} color="muted" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...props} />;
}
