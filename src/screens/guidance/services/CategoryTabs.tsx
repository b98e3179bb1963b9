import {
  type Category,
  category,
  CATEGORY_NAMES,
} from '@andante/contract/services';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ART } from '../../../components/Arches';
import { Art } from '../../../components/Art';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { tabListProps } from '../../../components/tabListProps';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../styles/spacing';
import { useTheme } from '../../../styles/theme';

interface Props {
  value: Category;
  onChange(value: Category): void;
}

export const CategoryTabs = ({ value, onChange }: Props) => {
  const { tints } = useTheme();

  return (
    <Row {...tabListProps} align="stretch">
      {category.options.map(option => {
        const { soft, ink } = tints[option];
        const name = CATEGORY_NAMES[option];
        const selected = option === value;

        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option)}
            style={[
              styles.tab,
              { backgroundColor: soft, borderColor: selected ? ink : soft },
            ]}
          >
            <Art art={CATEGORY_ART[option]} width={64} height={64} />
            <Text
              variant="strong"
              tint={option}
              centered
              adjustsFontSizeToFit
              numberOfLines={name.split(' ').length}
            >
              {name}
            </Text>
            {selected && (
              <View style={[styles.mark, { backgroundColor: ink }]}>
                <Icon icon={Check} size={13} color="card" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 8,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 3,
    borderRadius: radii.full,
  },
});
