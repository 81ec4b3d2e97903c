import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';

/** A heading above a card of ListRow children. */
export function ListSection({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}
