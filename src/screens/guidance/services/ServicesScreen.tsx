import { NOT_OFFERED_ADVICE } from '@andante/contract/guidance/servicePages';
import { type Category, serviceId, SERVICES } from '@andante/contract/services';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { NotLoaded } from '../../../components/QueryState';
import { ScreenFrame } from '../../../components/Screen';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { GUTTER } from '../../../styles/spacing';
import type { BookingFor } from '../../common/booking/bookingParams';
import { AskCoordinatorButton } from '../AskCoordinatorButton';
import { type Offers, useOffers } from '../useOffers';
import { CategoryTabs } from './CategoryTabs';
import { FinderCard } from './FinderCard';
import { SearchResults } from './SearchResults';
import { ServiceList } from './ServiceList';

export type ServicesParams = {
  forMember?: BookingFor;
};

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
      <EmptyState title="Not offered right now" message={NOT_OFFERED_ADVICE}>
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
  const scroll = useRef<ScrollView>(null);
  const queries = [offers.catalog, offers.nextOpenings];
  const refreshControl = usePullToRefresh(queries);

  // Urgent advice is at the top, where a scrolled list would hide it.
  const changeSearch = (text: string) => {
    setSearch(text);
    scroll.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <ScreenFrame
      header={
        <Header
          title="Book a visit"
          subtitle={forMember && `For ${forMember.name}`}
        >
          <SearchField
            label="Search a symptom or visit"
            value={search}
            onChangeText={changeSearch}
            onBand
          />
        </Header>
      }
      queries={queries}
    >
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <Column gap={12} style={styles.content}>
          {search.trim() ? (
            <SearchResults
              text={search}
              offers={offers}
              forMember={forMember}
            />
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
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
