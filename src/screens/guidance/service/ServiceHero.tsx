import { SERVICE_PAGES } from '@andante/contract/guidance/servicePages';
import { MODE_NAMES, SERVICES } from '@andante/contract/services';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CATEGORY_ART } from '../../../components/Arches';
import { Art } from '../../../components/Art';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../styles/theme';
import type { ServiceBooking } from './useServiceBooking';

const LARGEST_ART = 110;
const SMALLEST_ART = 48;
/** The art gives way until "recommendations" fits on a line, with the padding around it. */
const ROOM_FOR_WORDS = 280;

export const ServiceHero = ({
  booking,
  lead,
}: {
  booking: ServiceBooking;
  lead?: string;
}) => {
  const { tints } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { serviceId, offer, suggestion } = booking;
  const { name, category } = SERVICES[serviceId];
  const modes = suggestion ? [suggestion.mode] : SERVICES[serviceId].modes;
  const artSize = Math.min(LARGEST_ART, width - ROOM_FOR_WORDS * fontScale);

  return (
    <Row style={[styles.hero, { backgroundColor: tints[category].soft }]}>
      <Column fill gap={6}>
        {lead ? (
          <Text variant="strong" tint={category}>
            {lead}
          </Text>
        ) : null}
        <Text variant="title">{name}</Text>
        <Text tint={category}>{SERVICE_PAGES[serviceId].summary}</Text>
        <Row gap={6} wrap style={styles.tags}>
          {offer && (
            <Tag
              tint="plain"
              icon={Clock}
              title={`${offer.service.durationMin} min`}
            />
          )}
          <Tag
            tint="plain"
            title={
              modes.length > 1 ? 'Virtual or in person' : MODE_NAMES[modes[0]]
            }
          />
        </Row>
      </Column>
      {artSize >= SMALLEST_ART && (
        <Art art={CATEGORY_ART[category]} width={artSize} height={artSize} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  hero: { padding: 20, paddingRight: 12 },
  tags: { paddingTop: 4 },
});
