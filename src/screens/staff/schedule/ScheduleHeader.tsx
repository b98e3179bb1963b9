import { HillHeader } from '../../../components/Header';
import { useCatalog } from '../../../network/catalog';
import { useUser } from '../../../shared/hooks/useUser';

export const ScheduleHeader = ({
  title,
  summary,
}: {
  title: string;
  summary?: string;
}) => {
  const user = useUser();
  const { data: catalog } = useCatalog();
  const name =
    catalog?.providers.find(({ id }) => id === user.id)?.shortName ??
    user.preferredName;

  return (
    <HillHeader
      title={title}
      subtitle={summary ? `${name} · ${summary}` : name}
    />
  );
};
