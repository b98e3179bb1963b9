import type { Article } from '@andante/contract/articles';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ErrorNote } from '../../components/Note';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSetLiked } from '../../network/community';
import { radii } from '../../styles/spacing';
import { themedStyles, useTheme } from '../../styles/theme';
import { countOf, formatCount } from '../../utils/words';

export const FilledHeart = ({ size }: { size: number }) => {
  const { ink } = useTheme().tints.coral;
  return <Heart size={size} color={ink} fill={ink} />;
};

export const LikeButton = ({ article }: { article: Article }) => {
  const styles = useStyles();
  const setLiked = useSetLiked(article.id);

  // A tap shows at once, and falls back to the server's word if it fails.
  const liked = setLiked.isPending ? setLiked.variables : article.liked;
  const likesOfOthers = article.likeCount - Number(article.liked);
  const likeCount = likesOfOthers + Number(liked);

  return (
    <>
      <Touchable
        aria-label={`${liked ? 'Unlike' : 'Like'}, ${countOf(likeCount, 'like')}`}
        onPress={() => setLiked.mutate(!liked)}
        style={styles.button}
      >
        {liked ? <FilledHeart size={20} /> : <Icon icon={Heart} tint="coral" />}
        <Text variant="label" tint="coral">
          {formatCount(likeCount)}
        </Text>
      </Touchable>
      {setLiked.error && (
        <View style={styles.ownLine}>
          <ErrorNote error={setLiked.error} />
        </View>
      )}
    </>
  );
};

const useStyles = themedStyles(({ tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: tints.coral.soft,
  },
  ownLine: { width: '100%' },
}));
