import { bioInput, MAX_BIO_LENGTH } from '@andante/contract/profile';
import { useNavigation } from '@react-navigation/native';
import { FormText } from '../../../components/fields/FormFields';
import { FormScreen } from '../../../components/fields/FormScreen';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { useCatalog, useOwnPractice } from '../../../network/catalog';
import { useSaveBio } from '../../../network/profile';
import { formHandlers } from '../../../utils/forms';

const TITLE = 'Your bio';

export const EditBioScreen = () => {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const bio = useOwnPractice()?.bio;
  const save = useSaveBio();

  const handlers = formHandlers(bioInput, async values => {
    await save.mutateAsync(values);
    navigation.goBack();
  });

  if (!catalog.data) {
    return <NotLoadedScreen title={TITLE} closes query={catalog} />;
  }

  return (
    <FormScreen
      title={TITLE}
      saveTitle="Save bio"
      initialValues={{ bio }}
      keepDirtyOnReinitialize
      {...handlers}
    >
      <FormText
        name="bio"
        label="About you"
        hint="Members read this while they choose a provider. Say what a visit with you is like, in plain words."
        lines={8}
        limit={MAX_BIO_LENGTH}
      />
    </FormScreen>
  );
};
