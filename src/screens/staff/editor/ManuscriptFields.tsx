import {
  articleTopic,
  MAX_ARTICLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@andante/contract/articles';
import { Field } from '../../../components/fields/Field';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Column, Row } from '../../../components/Layout';
import { useCatalog } from '../../../network/catalog';
import { TopicChip } from '../../common/articles/TopicChip';
import type { Bylines } from './useBylines';
import type { Manuscript } from './useManuscript';

const NO_SERVICE = { value: 'none', label: 'No visit' };

const MARKDOWN_HINT =
  'Use ## for a heading, - for a list, > for a warning, **bold** and [words](https://…). Images and HTML show as plain text.';

interface Props {
  manuscript: Manuscript;
  bylines: Bylines;
  errors: Record<string, string>;
  onChange(changes: Partial<Manuscript>): void;
}

export const ManuscriptFields = ({
  manuscript,
  bylines,
  errors,
  onChange,
}: Props) => {
  const services = useCatalog().data?.services ?? [];

  const chooseService = (choice: string) =>
    onChange({
      serviceId: services.find(({ id }) => id === choice)?.id ?? null,
    });

  return (
    <Column gap={16}>
      <TextField
        label="Title"
        limit={MAX_TITLE_LENGTH}
        value={manuscript.title}
        error={errors.title}
        onChangeText={title => onChange({ title })}
      />
      <Field label="Topic">
        <Row role="radiogroup" aria-label="Topic" gap={6} wrap>
          {articleTopic.options.map(topic => (
            <TopicChip
              key={topic}
              topic={topic}
              selected={topic === manuscript.topic}
              onPress={() => onChange({ topic })}
            />
          ))}
        </Row>
      </Field>
      <SelectField
        label="Byline"
        searchable
        options={Array.from(bylines, ([value, { name }]) => ({
          value,
          label: name,
        }))}
        value={manuscript.authorId}
        onChange={authorId => onChange({ authorId })}
      />
      <SelectField
        label="Visit to suggest"
        note="Optional"
        searchable
        options={[
          NO_SERVICE,
          ...services.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={manuscript.serviceId ?? NO_SERVICE.value}
        onChange={chooseService}
      />
      <TextField
        label="Article"
        note="Markdown"
        hint={MARKDOWN_HINT}
        lines={8}
        limit={MAX_ARTICLE_LENGTH}
        value={manuscript.body}
        error={errors.body}
        onChangeText={body => onChange({ body })}
      />
    </Column>
  );
};
