import { useCatalog } from '../network/catalog';
import { useJournal, useMoods } from '../network/journal';
import { usePlan } from '../network/plan';
import { useRecords } from '../network/records';
import { useVisits } from '../network/visits';
import { useUser } from '../shared/hooks/useUser';

/** Keeps what a member reads offline fetched and saved, whether or not its tab is ever opened. */
export const SavedCopiesListener = () => {
  const { id } = useUser();

  useCatalog();
  useVisits('upcoming');
  useVisits('past');
  useRecords(id);
  usePlan(id);
  useJournal(id);
  useMoods(id);

  return null;
};
