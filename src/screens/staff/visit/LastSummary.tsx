import type { Brief } from '@andante/contract/brief';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Said } from '../../common/preparation/OwnWords';
import { useVisitDay } from '../../common/visit/useVisitDay';

export const LastSummary = ({ lastVisit }: Pick<Brief, 'lastVisit'>) => {
  const navigation = useNavigation();
  const { nameDay } = useVisitDay();

  if (!lastVisit?.summary) {
    return (
      <Card>
        <SectionHeader title="Last summary" />
        <Text color="muted">There’s no earlier summary for you to read.</Text>
      </Card>
    );
  }

  const { visit, topics, summary } = lastVisit;
  return (
    <Card>
      <Column>
        <SectionHeader title="Last summary">
          <Link
            title="Read all"
            label="Read the whole last summary"
            onPress={() =>
              navigation.navigate('Summary', { visitId: visit.id })
            }
          />
        </SectionHeader>
        <Text color="muted">
          {nameDay(visit)} · {visit.service.name} · {visit.provider.shortName}
        </Text>
      </Column>
      {summary.overview ? (
        <Text variant="reading">{summary.overview}</Text>
      ) : null}
      {topics.map(({ id, text }) => (
        <Said
          key={id}
          label={text}
          text={summary.answers[id] ?? 'Not answered yet.'}
        />
      ))}
    </Card>
  );
};
