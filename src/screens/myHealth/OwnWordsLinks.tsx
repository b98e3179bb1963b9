import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

export const OwnWordsLinks = () => {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="In your own words" />
      <ListCard>
        <ListRow
          leading={<IconTile icon={BookOpen} tint="violet" />}
          title="My story"
          subtitle="Tell it once, for all your providers"
          label="My story"
          onPress={() => navigation.navigate('MyStory')}
        />
        <ListRow
          leading={<IconTile icon={HandHeart} tint="rose" />}
          title="Comfort preferences"
          subtitle="What helps you feel at ease"
          label="Comfort preferences"
          onPress={() => navigation.navigate('Comfort')}
        />
      </ListCard>
    </>
  );
};
