import type { TermsName } from '@andante/contract/terms';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { CheckboxRow } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { useFormField } from '../../components/fields/FormFields';
import { Column, Row } from '../../components/Layout';
import { Link } from '../../components/Link';

interface RowProps {
  title: string;
  terms: TermsName;
  value: boolean;
  onChange(agrees: boolean): void;
}

const ConsentRow = ({ title, terms, value, onChange }: RowProps) => {
  const navigation = useNavigation();

  return (
    <Row>
      <Column fill>
        <CheckboxRow
          title={title}
          checked={value === true}
          onChange={onChange}
        />
      </Column>
      <Link
        title="Read"
        label={`Read the ${terms} terms`}
        onPress={() => navigation.navigate('Terms', { name: terms })}
      />
    </Row>
  );
};

export const ConsentFields = () => {
  const telehealth = useFormField<boolean>('agreesToTelehealth');
  const privacy = useFormField<boolean>('acceptsPrivacyTerms');

  return (
    <Field
      label="Your consent"
      note="Both required"
      error={telehealth.error ?? privacy.error}
    >
      <ListCard>
        <ConsentRow
          title="I agree to care by telehealth"
          terms="telehealth"
          {...telehealth}
        />
        <ConsentRow
          title="I accept the privacy terms"
          terms="privacy"
          {...privacy}
        />
      </ListCard>
    </Field>
  );
};
