import { HillHeader } from '../../../components/Header';
import { useOwnPractice } from '../../../network/catalog';
import { useUser } from '../../../shared/hooks/useUser';

export const ScheduleHeader = ({
  title,
  summary,
}: {
  title: string;
  summary?: string;
}) => {
  const user = useUser();
  const name = useOwnPractice()?.shortName ?? user.preferredName;

  return (
    <HillHeader
      title={title}
      subtitle={summary ? `${name} · ${summary}` : name}
    />
  );
};
