import {
  CURRENT_TERMS_VERSION,
  TERMS,
  type TermsName,
} from '@andante/contract/terms';
import type { StaticScreenProps } from '@react-navigation/native';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';

export type TermsParams = { name: TermsName; version?: string };

export const TermsScreen = ({ route }: StaticScreenProps<TermsParams>) => {
  const { name, version = CURRENT_TERMS_VERSION } = route.params;
  const terms = TERMS[version][name];

  return (
    <Screen
      header={<Header title={terms.title} subtitle={`Version ${version}`} />}
    >
      <Column gap={20}>
        {terms.sections.map(({ heading, body }) => (
          <Column key={heading} gap={4}>
            <SectionHeader title={heading} />
            <Text variant="reading" selectable>
              {body}
            </Text>
          </Column>
        ))}
      </Column>
    </Screen>
  );
};
