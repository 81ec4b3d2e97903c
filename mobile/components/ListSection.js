import { ListCard } from './ListCard';
import { SectionHeader } from './SectionHeader';

/** A heading above a card of ListRow children. */
export function ListSection({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}
