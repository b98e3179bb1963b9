import {
  preparationFor,
  SERVICE_PAGES,
  warningSignsOf,
} from '@andante/contract/guidance/servicePages';
import { CATEGORY_NAMES, SERVICES } from '@andante/contract/services';
import type { StaticScreenProps } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hand from 'lucide-react-native/icons/hand';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Card, ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { NumberedPoints, Points } from '../../../components/Points';
import { Screen } from '../../../components/Screen';
import { MODE_ICONS } from '../modeIcons';
import { Section } from '../Section';
import { HelplineRow } from '../urgent/HelplineRow';
import { UrgentNeedList } from '../urgent/UrgentNeedList';
import { Availability } from './Availability';
import { BookingBar } from './BookingBar';
import { BeforeBookingNote } from './BeforeBookingNote';
import { Fact } from './Fact';
import { ServiceHero } from './ServiceHero';
import { type ServiceParams, useServiceBooking } from './useServiceBooking';
import { WhoOffersIt } from './WhoOffersIt';

export const ServiceScreen = ({ route }: StaticScreenProps<ServiceParams>) => {
  const { serviceId, forMember } = route.params;
  const booking = useServiceBooking(route.params);
  const { category, modes } = SERVICES[serviceId];
  const page = SERVICE_PAGES[serviceId];

  return (
    <Screen
      header={
        <Header
          title={CATEGORY_NAMES[category]}
          subtitle={forMember && `For ${forMember.name}`}
        />
      }
      hero={<ServiceHero booking={booking} />}
      footer={booking.hasAction && <BookingBar booking={booking} />}
      queries={booking.queries}
    >
      <Section title="What it covers">
        <Points points={page.covers} />
      </Section>
      <Availability booking={booking} />
      <BeforeBookingNote serviceId={serviceId} />

      <Section title="What to expect">
        <Card>
          <NumberedPoints points={page.steps} tint={category} />
        </Card>
        <ListCard>
          <Fact
            icon={Hand}
            title="Will there be an exam?"
            lines={[page.exam]}
          />
          <Fact
            icon={MODE_ICONS[modes[0]]}
            title="Video or clinic?"
            lines={[page.where]}
          />
          <Fact
            icon={NotebookPen}
            title="How to prepare"
            lines={preparationFor(serviceId)}
          />
          <Fact
            icon={CircleMinus}
            tint="neutral"
            title="Not included in the price"
            lines={[page.notIncluded]}
          />
        </ListCard>
      </Section>
      {booking.offer && <WhoOffersIt serviceId={serviceId} />}

      {page.helplines && (
        <Section title="Talk to someone now">
          <ListCard>
            {page.helplines.map(id => (
              <HelplineRow key={id} id={id} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="When not to wait">
        <UrgentNeedList needs={warningSignsOf(serviceId)} />
      </Section>
    </Screen>
  );
};
