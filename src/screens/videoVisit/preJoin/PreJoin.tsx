import type { Visit } from '@andante/contract/visits';
import type { UseMutationResult } from '@tanstack/react-query';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { ErrorNote } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { usePhoneToCall } from '../../../network/calls';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useIsMember } from '../../../shared/hooks/useUser';
import type { Stream } from '../../../shared/services/calls.service';
import type { Capability } from '../../../shared/services/permissions.service';
import { useServices } from '../../../shared/services/services';
import { CallAlerts } from '../../common/visit/CallAlerts';
import { PhoneCallCard } from '../PhoneCallCard';
import type { OwnMedia } from '../session/useOwnMedia';
import { VisitHeader } from '../VisitHeader';
import { CameraPreview } from './CameraPreview';
import { DeviceProblem, troubledDevices } from './DeviceProblem';
import { DeviceRow } from './DeviceRow';
import { LicenseNote, MemberStateRow } from './MemberState';

const joinTitle = (troubled: Capability[], isMember: boolean) => {
  if (troubled.includes('microphone')) {
    return 'A call needs your microphone';
  }
  if (troubled.includes('camera')) {
    return isMember ? 'Join with audio only' : 'Start with audio only';
  }
  return isMember ? 'Join visit' : 'Start call';
};

interface Props {
  visit: Visit;
  media: OwnMedia;
  join: UseMutationResult<void, Error, Stream>;
}

export const PreJoin = ({ visit, media, join }: Props) => {
  const { device } = useServices();
  const isMember = useIsMember();
  const isOnline = useIsOnline();
  const hasAskedForPhone = usePhoneToCall(visit.id) !== null;
  const { opened, stream, devices, checkPermissions } = media;
  const troubled = troubledDevices(opened);
  const hasTrouble = troubled.length > 0;
  const leadsWithPhone = hasAskedForPhone || troubled.includes('microphone');

  useEffect(
    () => device.onFrontChange(isBack => isBack && checkPermissions()),
    [device, checkPermissions],
  );

  return (
    <Screen
      sunken
      header={
        <VisitHeader
          title={
            isMember ? 'Before you join' : `Call with ${visit.member.name}`
          }
          visit={visit}
        />
      }
      footer={
        <>
          <ErrorNote error={join.error} />
          <Button
            title={
              isOnline ? joinTitle(troubled, isMember) : 'Join when online'
            }
            icon={hasTrouble ? Mic : Video}
            busy={join.isPending || join.isSuccess}
            disabled={!isOnline || opened?.microphone !== 'ready'}
            onPress={() => stream && join.mutate(stream)}
          />
        </>
      }
    >
      {isMember ? <LicenseNote visit={visit} /> : <CallAlerts visit={visit} />}
      {opened && hasTrouble ? (
        <DeviceProblem opened={opened} onRetry={media.openAgain} />
      ) : (
        <CameraPreview media={media} />
      )}
      {isMember && leadsWithPhone && <PhoneCallCard visit={visit} />}
      <ListCard>
        {isMember && <MemberStateRow visit={visit} />}
        <DeviceRow
          capability="camera"
          status={opened?.camera}
          isOn={!devices.isCameraOff}
          onToggle={media.toggleCamera}
        />
        <DeviceRow
          capability="microphone"
          status={opened?.microphone}
          isOn={!devices.isMuted}
          onToggle={media.toggleMute}
        />
      </ListCard>
      {isMember && hasTrouble && !leadsWithPhone && (
        <PhoneCallCard visit={visit} />
      )}
      <IconLine icon={Headphones}>
        Find a spot where you can speak freely. This visit is private and isn’t
        recorded.
      </IconLine>
    </Screen>
  );
};
