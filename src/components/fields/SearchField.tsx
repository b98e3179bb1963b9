import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_TEXT_SCALE } from '../../styles/fonts';
import { useTheme } from '../../styles/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldStyles } from './Field';

interface Props {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onBand?: boolean;
}

export const SearchField = ({ label, value, onChangeText, onBand }: Props) => {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();

  return (
    <View style={[fieldStyles.box, styles.box, onBand && styles.onBand]}>
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={value}
        onChangeText={onChangeText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={fieldStyles.input}
      />
      {value ? (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: 46, paddingRight: 2 },
  onBand: { borderColor: 'transparent' },
});
