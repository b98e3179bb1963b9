import { type Category, serviceId, SERVICES } from '@andante/contract/services';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { Header } from '../../../components/Header';
import { NotLoaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import type { BookingFor } from '../../common/bookingParams';
import { AskCoordinatorButton } from '../AskCoordinatorButton';
import { type Offers, useOffers } from '../useOffers';
import { CategoryTabs } from './CategoryTabs';
import { FinderCard } from './FinderCard';
import { SearchResults } from './SearchResults';
import { ServiceList } from './ServiceList';

export interface ServicesParams {
  forMember?: BookingFor;
}

interface CategoryProps {
  category: Category;
  offers: Offers;
  forMember?: BookingFor;
}

const CategoryServices = ({ category, offers, forMember }: CategoryProps) => {
  const { catalog, nextOpenings, offerOf } = offers;
  const offered = serviceId.options
    .filter(id => SERVICES[id].category === category)
    .flatMap(id => offerOf(id) ?? []);

  if (!catalog.data) {
    return <NotLoaded query={catalog} />;
  }
  if (offered.length === 0) {
    return (
      <EmptyState
        title="Not offered right now"
        message="A coordinator can help find this care somewhere else."
      >
        <AskCoordinatorButton variant="primary" />
      </EmptyState>
    );
  }
  return (
    <>
      {nextOpenings.isLoadingError && (
        <Button
          title="Openings didn’t load. Try again"
          icon={RefreshCw}
          variant="soft"
          compact
          onPress={nextOpenings.refetch}
        />
      )}
      <ServiceList offers={offered} forMember={forMember} />
    </>
  );
};

export const ServicesScreen = ({
  route,
}: {
  route: { params?: ServicesParams };
}) => {
  const navigation = useNavigation();
  const forMember = route.params?.forMember;
  const offers = useOffers(forMember);
  const [category, setCategory] = useState<Category>('gynecology');
  const [search, setSearch] = useState('');

  return (
    <Screen
      header={
        <Header
          title="Book a visit"
          subtitle={forMember && `For ${forMember.name}`}
        >
          <SearchField
            label="Search a symptom or visit"
            value={search}
            onChangeText={setSearch}
            onBand
          />
        </Header>
      }
      queries={[offers.catalog, offers.nextOpenings]}
    >
      {search.trim() ? (
        <SearchResults text={search} offers={offers} forMember={forMember} />
      ) : (
        <>
          <CategoryTabs value={category} onChange={setCategory} />
          {!forMember && <FinderCard />}
          <CategoryServices
            category={category}
            offers={offers}
            forMember={forMember}
          />
        </>
      )}
      <Button
        title="Get help now"
        icon={LifeBuoy}
        variant="text"
        onPress={() => navigation.navigate('HelpNow')}
      />
    </Screen>
  );
};
