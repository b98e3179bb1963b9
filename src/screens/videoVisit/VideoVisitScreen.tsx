import { canJoin, isWaiting } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import type { StaticScreenProps } from '@react-navigation/native';
import { memo, useState } from 'react';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { useVisit } from '../../network/visits';
import { useIsInCall } from '../../shared/hooks/useIsInCall';
import { useNow } from '../../shared/hooks/useNow';
import { darkTheme, FixedTheme } from '../../styles/theme';
import type { ApiError } from '../../utils/apiError';
import { CallClosed } from './CallClosed';
import { CallRefused } from './CallRefused';
import { PreJoin } from './preJoin/PreJoin';
import { CallRoom } from './room/CallRoom';
import { useCall } from './session/useCall';
import { useOwnMedia } from './session/useOwnMedia';

interface OpenCallProps {
  visit: Visit;
  onRefused(refusal: ApiError): void;
}

/** Holds the camera and the seat. Every way out unmounts it, which gives both back. */
const OpenCall = memo(({ visit, onRefused }: OpenCallProps) => {
  const media = useOwnMedia();
  const { call, join } = useCall(visit.id, media.devices, onRefused);

  return call ? (
    <FixedTheme value={darkTheme}>
      <CallRoom visit={visit} call={call} media={media} />
    </FixedTheme>
  ) : (
    <PreJoin visit={visit} media={media} join={join} />
  );
});

const VideoVisit = ({ visit }: { visit: Visit }) => {
  const now = useNow();
  const [refusal, setRefusal] = useState<ApiError | null>(null);
  // Once seated, only the server says that time is up: this copy of the visit may be behind.
  const keepsSeat = useIsInCall() && isWaiting(visit);

  if (!canJoin(visit, now) && !keepsSeat) {
    return <CallClosed visit={visit} now={now} />;
  }
  if (refusal) {
    return (
      <CallRefused
        visit={visit}
        refusal={refusal}
        onRejoin={() => setRefusal(null)}
      />
    );
  }
  return <OpenCall visit={visit} onRefused={setRefusal} />;
};

export const VideoVisitScreen = ({
  route,
}: StaticScreenProps<{ visitId: string }>) => {
  const visit = useVisit(route.params.visitId);

  return visit.data ? (
    <VideoVisit key={visit.data.id} visit={visit.data} />
  ) : (
    <NotLoadedScreen title="Video visit" query={visit} />
  );
};
