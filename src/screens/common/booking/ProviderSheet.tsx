import type { Catalog, Provider } from '@andante/contract/catalog';
import { STATE_NAMES } from '@andante/contract/states';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import Video from 'lucide-react-native/icons/video';
import { Divider } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

export const titleAndPronouns = ({ title, pronouns }: Provider): string =>
  pronouns ? `${title} · ${pronouns}` : title;

interface Props {
  catalog: Catalog;
  provider: Provider;
  onClose(): void;
}

export const ProviderSheet = ({ catalog, provider, onClose }: Props) => (
  <Sheet
    title={provider.name}
    subtitle={titleAndPronouns(provider)}
    onClose={onClose}
  >
    {provider.bio ? <Text variant="reading">{provider.bio}</Text> : null}
    <Divider />
    {provider.licensedStates.length > 0 && (
      <IconLine icon={Video}>
        Licensed in{' '}
        {provider.licensedStates.map(state => STATE_NAMES[state]).join(', ')}
      </IconLine>
    )}
    {catalog.locations
      .filter(({ id }) => provider.locationIds.includes(id))
      .map(({ id, name, addressText }) => (
        <IconLine key={id} icon={MapPin}>
          {name} · {addressText}
        </IconLine>
      ))}
    <IconLine icon={Pill}>
      {provider.prescribes
        ? 'Can prescribe medicine'
        : 'Doesn’t prescribe medicine'}
    </IconLine>
  </Sheet>
);
