import { View } from 'react-native';
import { bandSunArt } from '../../assets/art/brand';
import { Art } from '../../components/Art';
import { Row } from '../../components/Layout';
import { type Option, Segmented } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { GUTTER } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import { useOpenTab } from '../common/useOpenTab';
import { CarePlan } from './carePlan/CarePlan';
import { Records } from './records/Records';

type Section = 'plan' | 'records';

const SECTIONS: Option<Section>[] = [
  { value: 'plan', label: 'Care Plan' },
  { value: 'records', label: 'Records' },
];

export const MyHealthScreen = ({
  route,
}: {
  route: { params?: { section?: Section } };
}) => {
  const styles = useStyles();
  const openTab = useOpenTab();
  const shown = route.params?.section ?? 'plan';

  const band = (
    <View style={styles.band}>
      <Row align="flex-end" style={styles.top}>
        <Text variant="title" color="onBand" fill style={styles.title}>
          My Health
        </Text>
        <Art art={bandSunArt} width={99} height={54} />
      </Row>
      <Segmented
        onBand
        options={SECTIONS}
        value={shown}
        onChange={section =>
          openTab({ screen: 'MyHealth', params: { section } })
        }
      />
    </View>
  );

  return shown === 'plan' ? <CarePlan band={band} /> : <Records band={band} />;
};

const useStyles = themedStyles(({ colors }) => ({
  band: {
    paddingHorizontal: GUTTER,
    paddingBottom: 14,
    backgroundColor: colors.band,
  },
  top: { paddingLeft: 4 },
  title: { paddingBottom: 14 },
}));
