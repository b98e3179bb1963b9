import { type Mode, MODE_NAMES } from '@andante/contract/services';
import { STATE_NAMES } from '@andante/contract/states';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ButtonRow } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { type IconShape, IconTile } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { OptionSheet } from '../../../components/OptionSheet';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatDayRange } from '../../../utils/dates';
import type { Booking } from '../BookingGate';
import { DatesSheet } from './DatesSheet';
import {
  type Filters,
  likelyLocationId,
  locationsFor,
  providersFor,
} from './filters';

const MODE_DETAILS = {
  virtual: { icon: Video, subtitle: 'By video, from somewhere private' },
  in_person: { icon: Building, subtitle: 'At one of our locations' },
};

/** Any narrower, and a chip's words need its icon's room. */
const WIDTH_FOR_ICONS = 360;
const LETTERS_BESIDE_ICON = 12;

interface ChipProps {
  name: string;
  value: string;
  icon: IconShape;
  selected?: boolean;
  /** There is nothing else to choose. */
  isFixed?: boolean;
  /** The sheet that changes it. */
  children(close: () => void): ReactNode;
}

const FilterChip = ({
  name,
  value,
  icon,
  selected = true,
  isFixed,
  children,
}: ChipProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon =
    width / fontScale >= WIDTH_FOR_ICONS && value.length <= LETTERS_BESIDE_ICON;

  return (
    <>
      <Chip
        fill
        title={value}
        label={`${name}: ${value}`}
        icon={hasRoomForIcon ? icon : undefined}
        trailingIcon={isFixed ? undefined : ChevronDown}
        selected={selected}
        disabled={isFixed}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
};

interface Props {
  booking: Booking;
  modes: Mode[];
  filters: Filters;
  onChange(change: Partial<Filters>): void;
}

const ModeFilter = ({ booking, modes, filters, onChange }: Props) => {
  const locationId = likelyLocationId(
    booking,
    useDeviceZone(),
    filters.providerId,
  );

  return (
    <FilterChip
      name="Visit type"
      value={MODE_NAMES[filters.mode]}
      icon={MODE_DETAILS[filters.mode].icon}
      isFixed={modes.length === 1}
    >
      {close => (
        <OptionSheet
          title="Virtual or in person?"
          options={modes.map(mode => ({
            value: mode,
            title: MODE_NAMES[mode],
            ...MODE_DETAILS[mode],
          }))}
          value={filters.mode}
          onChoose={mode => onChange({ mode, locationId })}
          onClose={close}
        />
      )}
    </FilterChip>
  );
};

const ProviderFilter = ({ booking, filters, onChange }: Props) => {
  const providers = providersFor(booking, filters);
  const chosen = providers.find(({ id }) => id === filters.providerId);
  const options = [
    {
      value: null,
      title: 'Any provider',
      subtitle: 'The most times to choose from',
      leading: <IconTile icon={UserRound} />,
    },
    ...providers.map(({ id, name, title }) => ({
      value: id,
      title: name,
      subtitle: title,
      leading: <Avatar name={name} size={40} />,
    })),
  ];

  return (
    <FilterChip
      name="Provider"
      value={chosen?.shortName ?? 'Any provider'}
      icon={UserRound}
      selected={chosen !== undefined}
    >
      {close => (
        <OptionSheet
          title="Choose a provider"
          options={options}
          value={chosen?.id ?? null}
          onChoose={id => onChange({ providerId: id ?? undefined })}
          onClose={close}
        />
      )}
    </FilterChip>
  );
};

const LocationFilter = ({ booking, filters, onChange }: Props) => {
  const locations = locationsFor(booking);
  const chosen = locations.find(({ id }) => id === filters.locationId);
  const options = [
    {
      value: null,
      title: 'Any location',
      subtitle: 'Each in its own local time',
    },
    ...locations.map(({ id, name, addressText }) => ({
      value: id,
      title: name,
      subtitle: addressText,
    })),
  ];

  return (
    <FilterChip
      name="Location"
      value={chosen?.name ?? 'Any location'}
      icon={MapPin}
      selected={chosen !== undefined}
    >
      {close => (
        <OptionSheet
          title="Choose a location"
          options={options}
          value={chosen?.id ?? null}
          onChoose={id => onChange({ locationId: id ?? undefined })}
          onClose={close}
        />
      )}
    </FilterChip>
  );
};

const StateFilter = ({ booking, filters, onChange }: Props) => {
  const states = Object.entries(STATE_NAMES).map(([value, title]) => ({
    value,
    title,
  }));
  const usualFirst = [
    ...states.filter(({ value }) => value === booking.state),
    ...states.filter(({ value }) => value !== booking.state),
  ];

  return (
    <FilterChip
      name="Joining from"
      value={STATE_NAMES[filters.state]}
      icon={MapPin}
    >
      {close => (
        <OptionSheet
          title="Joining from where?"
          subtitle="A provider must be licensed in the state that the visit is joined from."
          options={usualFirst}
          value={filters.state}
          onChoose={state => onChange({ state })}
          onClose={close}
        />
      )}
    </FilterChip>
  );
};

export const FilterChips = (props: Props) => {
  const { filters, onChange } = props;

  return (
    <Column gap={8}>
      <ButtonRow>
        <ModeFilter {...props} />
        <ProviderFilter {...props} />
      </ButtonRow>
      <ButtonRow>
        {filters.mode === 'virtual' ? (
          <StateFilter {...props} />
        ) : (
          <LocationFilter {...props} />
        )}
        <FilterChip
          name="Dates"
          value={formatDayRange(filters.from, filters.to)}
          icon={Calendar}
        >
          {close => (
            <DatesSheet range={filters} onChoose={onChange} onClose={close} />
          )}
        </FilterChip>
      </ButtonRow>
    </Column>
  );
};
