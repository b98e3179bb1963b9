import { MAX_STORY_LENGTH, storyInput } from '@andante/contract/preparation';
import { FormText } from '../../../components/fields/FormFields';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { useMemberWords, useSaveStory } from '../../../network/preparation';
import { useUser } from '../../../shared/hooks/useUser';
import { Readers } from '../../common/preparation/Readers';
import { PreparationForm } from './PreparationForm';

const TITLE = 'My story';

export const MyStoryScreen = () => {
  const query = useMemberWords(useUser().id);
  const save = useSaveStory();

  if (!query.data) {
    return <NotLoadedScreen title={TITLE} closes query={query} />;
  }
  return (
    <PreparationForm
      title={TITLE}
      heading="Say it once"
      introduction="So you don’t have to start from the beginning at every visit. It stays in your words, apart from the records your providers write."
      saveTitle="Save my story"
      schema={storyInput}
      saved={query.data.story ?? {}}
      onSave={save.mutateAsync}
    >
      <Readers />
      <FormText
        name="history"
        label="My history"
        placeholder="When it began, how it has changed, and what you wish people knew"
        lines={5}
        limit={MAX_STORY_LENGTH}
      />
      <FormText
        name="medicines"
        label="Medicines I take"
        placeholder="Include birth control, hormones, vitamins and herbs"
        lines={3}
        limit={MAX_STORY_LENGTH}
      />
      <FormText
        name="tried"
        label="What I’ve tried"
        placeholder="What helped, and what didn’t"
        lines={3}
        limit={MAX_STORY_LENGTH}
      />
    </PreparationForm>
  );
};
