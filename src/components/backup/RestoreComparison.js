import DividedList from '../common/DividedList';
import ListRow from '../common/ListRow';

/** `rows` are `{ title, caption }`. */
export default function RestoreComparison({ rows }) {
  return (
    <DividedList>
      {rows.map((row) => (
        <ListRow key={row.title} {...row} />
      ))}
    </DividedList>
  );
}
