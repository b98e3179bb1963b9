import { HillHeader } from '../../../components/Header';
import { useUser } from '../../../shared/hooks/useUser';
import { useOwnPractice } from './useOwnPractice';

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
