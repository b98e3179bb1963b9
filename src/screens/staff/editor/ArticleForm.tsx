import { articleInput, type EditableArticle } from '@andante/contract/articles';
import { fieldErrors } from '@andante/contract/errors';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { ErrorNote, Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { type Option, Segmented } from '../../../components/Tabs';
import { useDeleteDraft, useSaveArticle } from '../../../network/editor';
import { ManuscriptFields } from './ManuscriptFields';
import { ManuscriptPreview } from './ManuscriptPreview';
import { useBylines } from './useBylines';
import { useManuscript } from './useManuscript';

type Mode = 'write' | 'preview';

const MODES: Option<Mode>[] = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
];

const QUESTIONS = {
  discard: {
    title: 'Discard your changes?',
    message: 'What you haven’t saved here will be lost.',
    keepTitle: 'Keep writing',
    confirmTitle: 'Discard changes',
  },
  unpublish: {
    title: 'Unpublish this article?',
    message:
      'It becomes a draft that only editors can see. Its likes and comments return if you publish it again.',
    keepTitle: 'Keep it published',
    confirmTitle: 'Unpublish article',
  },
  delete: {
    title: 'Delete this draft?',
    message: 'It will be gone for good, with any likes and comments it had.',
    keepTitle: 'Keep the draft',
    confirmTitle: 'Delete for good',
  },
};

/** Writes a new article, or changes the `saved` one. */
export const ArticleForm = ({ saved }: { saved?: EditableArticle }) => {
  const navigation = useNavigation();
  const { manuscript, change, hasChanges, forgetChanges } =
    useManuscript(saved);
  const bylines = useBylines(saved);
  const saveArticle = useSaveArticle(forgetChanges);
  const deleteDraft = useDeleteDraft(forgetChanges);
  const [mode, setMode] = useState<Mode>('write');
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null);
  const [lastTry, setLastTry] = useState<{ published: boolean } | null>(null);

  const isPublished = Boolean(saved?.publishedAt);
  const savedStatus = isPublished ? 'Published' : 'Draft';
  const isBusy = saveArticle.isPending || deleteDraft.isPending;
  const failure = saveArticle.error ?? deleteDraft.error;
  const latestRevision = saved?.revision ?? 0;
  const isOutdated = latestRevision > manuscript.revision && !isBusy;

  const check = (choice: { published: boolean }) =>
    articleInput.safeParse({
      ...manuscript,
      ...choice,
      revision: latestRevision,
    });
  const mistakes = lastTry && check(lastTry).error;
  const thenLeave = { onSuccess: () => navigation.goBack() };

  const save = (choice: { published: boolean }) => {
    const { data } = check(choice);
    setLastTry(choice);
    if (!data) {
      setMode('write');
    } else if (!isBusy) {
      saveArticle.mutate({ ...data, id: manuscript.id }, thenLeave);
    }
  };

  const answers = {
    discard: forgetChanges,
    unpublish: () => save({ published: false }),
    delete: () => deleteDraft.mutate(manuscript.id, thenLeave),
  };

  const header = (
    <Header
      title={saved ? 'Edit article' : 'New article'}
      subtitle={hasChanges ? 'Changes kept on this phone' : savedStatus}
      action={
        hasChanges && (
          <IconButton
            icon={Undo2}
            label="Discard my changes"
            color="onBand"
            onPress={() => setAsking('discard')}
          />
        )
      }
    >
      <Segmented<Mode> options={MODES} value={mode} onChange={setMode} onBand />
    </Header>
  );

  const footer = (
    <>
      {isOutdated ? (
        <Note icon={TriangleAlert} tint="accent">
          This was changed elsewhere since you began. Saving replaces that
          version. Discard your changes to see it.
        </Note>
      ) : null}
      <ErrorNote error={mistakes?.issues[0].message ?? failure} />
      <ButtonRow>
        <Button
          title={isPublished ? 'Unpublish' : 'Save draft'}
          variant="outline"
          fill
          busy={saveArticle.isPending && !saveArticle.variables.published}
          onPress={() =>
            isPublished ? setAsking('unpublish') : save({ published: false })
          }
        />
        <Button
          title={isPublished ? 'Save changes' : 'Publish'}
          fill
          disabled={isPublished && !hasChanges}
          busy={saveArticle.isPending && saveArticle.variables.published}
          onPress={() => save({ published: true })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      // Each mode starts from its own top.
      key={mode}
      header={header}
      footer={footer}
      hero={
        mode === 'preview' && (
          <ManuscriptPreview
            manuscript={manuscript}
            author={bylines.get(manuscript.authorId)}
            saved={saved}
          />
        )
      }
    >
      {mode === 'write' && (
        <ManuscriptFields
          manuscript={manuscript}
          bylines={bylines}
          errors={mistakes ? fieldErrors(mistakes) : {}}
          onChange={change}
        />
      )}
      {mode === 'write' && saved && !isPublished && (
        <Button
          title="Delete draft"
          variant="danger"
          icon={Trash}
          busy={deleteDraft.isPending}
          onPress={() => setAsking('delete')}
        />
      )}
      {asking && (
        <ConfirmSheet
          {...QUESTIONS[asking]}
          onClose={() => setAsking(null)}
          onConfirm={() => {
            setAsking(null);
            answers[asking]();
          }}
        />
      )}
    </Screen>
  );
};
