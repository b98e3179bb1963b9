import { MODE_NAMES } from '@andante/contract/services';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconLine } from '../../../components/IconLine';
import { Row, SplitRow } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatPrice } from '../../../utils/words';
import type { BookingFor } from '../../common/booking/bookingParams';
import { MODE_ICONS } from '../modeIcons';
import type { Offer } from '../useOffers';

const availabilityOf = ({ service, isTooYoung, openings }: Offer) => {
  if (isTooYoung) {
    return { text: `For ages ${service.minAge} and up`, isOpen: false };
  }
  if (!openings?.length) {
    return {
      text: openings ? 'No openings right now' : 'See details',
      isOpen: false,
    };
  }
  return { text: `Next: ${openings[0].when}`, isOpen: true };
};

const ServiceRow = ({ offer, onPress }: { offer: Offer; onPress(): void }) => {
  const { name, priceCents, durationMin, modes } = offer.service;
  const price = formatPrice(priceCents);
  const { text, isOpen } = availabilityOf(offer);
  const modeNames = modes.map(mode => MODE_NAMES[mode]).join(' or ');

  return (
    <Touchable
      aria-label={`${name}, ${price}, ${durationMin} minutes, ${modeNames}. ${text}`}
      onPress={onPress}
      style={styles.row}
    >
      <SplitRow align="flex-start" end={<Text variant="label">{price}</Text>}>
        <Text variant="label">{name}</Text>
      </SplitRow>
      <Row gap={12} wrap style={styles.facts}>
        <IconLine icon={Clock}>{durationMin} min</IconLine>
        {modes.map(mode => (
          <IconLine key={mode} icon={MODE_ICONS[mode]}>
            {MODE_NAMES[mode]}
          </IconLine>
        ))}
      </Row>
      <Row>
        <Text variant="strong" color={isOpen ? 'primaryInk' : 'muted'} fill>
          {text}
        </Text>
        <Icon icon={ChevronRight} />
      </Row>
    </Touchable>
  );
};

export const ServiceList = ({
  offers,
  forMember,
}: {
  offers: Offer[];
  forMember?: BookingFor;
}) => {
  const navigation = useNavigation();

  return (
    <ListCard>
      {offers.map(offer => (
        <ServiceRow
          key={offer.service.id}
          offer={offer}
          onPress={() =>
            navigation.navigate('Service', {
              serviceId: offer.service.id,
              forMember,
            })
          }
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 2 },
  facts: { rowGap: 2 },
});
