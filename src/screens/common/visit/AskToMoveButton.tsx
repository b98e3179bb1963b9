import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { Button, type ButtonProps } from '../../../components/Button';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatMoment } from '../../../utils/dates';
import { useOpenChat } from '../useOpenTab';

interface Props extends Pick<ButtonProps, 'variant' | 'fill'> {
  visit: Visit;
}

/** Once free changes have ended, only a coordinator can move a visit. */
export const AskToMoveButton = ({ visit, ...look }: Props) => {
  const openChat = useOpenChat();
  const when = formatMoment(visit.start, zoneOfVisit(visit, useDeviceZone()));

  return (
    <Button
      {...look}
      title="Ask to move it"
      onPress={() => openChat(`Could you move my visit on ${when}? `)}
    />
  );
};
