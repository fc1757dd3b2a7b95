import { changePostType } from '../../../entities/news/postForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { MenuFields } from './MenuFields';
import type { PostFormState } from './usePostForm';

type Props = { formState: PostFormState; canChangeType: boolean };

const TYPE_OPTIONS = [
  { value: 'news', label: 'News' },
  { value: 'menu', label: 'Menu' },
] as const;

export function ContentFields({ formState, canChangeType }: Props) {
  const { form, errors, updateForm } = formState;
  const isMenu = form.type === 'menu';
  return (
    <>
      {canChangeType && (
        <SegmentedControl
          options={TYPE_OPTIONS}
          value={form.type}
          onChange={(type) => updateForm(changePostType(form, type))}
        />
      )}
      <TextField
        label="Title"
        value={form.title}
        error={errors.title}
        onChangeText={(title) => updateForm({ title })}
      />
      {isMenu && <MenuFields form={form} onChange={updateForm} />}
      <TextField
        multiline
        label="Text"
        hint={isMenu ? 'For the whole week, such as serving times.' : 'An empty line starts a new paragraph.'}
        value={form.body}
        error={errors.body}
        onChangeText={(body) => updateForm({ body })}
      />
    </>
  );
}
