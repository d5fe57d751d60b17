import { zodResolver } from '@hookform/resolvers/zod';
import xor from 'lodash/xor';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Confirm } from '@/components/ui/Confirm';
import { Copy } from '@/components/ui/Copy';
import { Field } from '@/components/ui/Field';
import { SaveFailure } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { Tags } from '@/components/ui/Tag';
import { useActions } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import { storyFormSchema, type StoryForm } from '@/rules/forms';
import { COMPETENCIES } from '@/rules/questions';
import type { Story } from '@/rules/records';
import { leaveScreen } from '@/utils/routes';
import { newId } from '@/utils/stamps';

import { LeaveGuard } from './LeaveGuard';

const BLANK: StoryForm = { title: '', situation: '', task: '', action: '', result: '', tags: [] };

const PARTS = [
  { name: 'situation', label: 'Situation', placeholder: 'What was going on?' },
  { name: 'task', label: 'Task', placeholder: 'What was yours to solve?' },
  { name: 'action', label: 'Action', placeholder: 'What did you do, step by step?' },
  { name: 'result', label: 'Result', placeholder: 'How did it end, and what did you learn?' },
] as const;

export function StoryEditor({ story }: { story: Story | undefined }): ReactNode {
  const { saveStory, deleteStory } = useActions();
  const [id] = useState(() => story?.id ?? newId());
  const [finished, setFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm<StoryForm>({
    resolver: zodResolver(storyFormSchema),
    defaultValues: story ?? BLANK,
  });
  const tags = useController({ control, name: 'tags' }).field;
  const finish = (): void => setFinished(true);
  const save = useTask((form: StoryForm) => saveStory({ ...form, id }), finish);

  // Leaves one render after finishing, once the guard is down.
  useEffect(() => {
    if (finished) leaveScreen();
  }, [finished]);

  return (
    <Screen
      title={story ? 'Edit story' : 'New story'}
      trailing={
        story && (
          <Confirm
            title="Delete this story?"
            text="Past answers and their grades stay as they are."
            action="Delete"
            onConfirm={() => deleteStory(id).then(finish)}
          >
            {(ask) => <IconButton icon="trash-outline" ink="danger" label="Delete story" onPress={ask} />}
          </Confirm>
        )
      }
      footer={
        <>
          <SaveFailure when={save.failed} />
          <Button label="Save story" onPress={handleSubmit(save.run)} />
        </>
      }
    >
      <Body>
        <Field
          control={control}
          name="title"
          label="Title"
          placeholder="Warehouse mayday, second alarm"
          hint="Only the title is sent with an answer for grading, so leave names out of it. The rest stays on this phone."
        />
        {PARTS.map((part) => (
          <Field key={part.name} control={control} multiline {...part} />
        ))}
        <View role="group" aria-label="Competency tags" className="gap-2">
          <Copy kind="label">Competency tags</Copy>
          <Tags>
            {COMPETENCIES.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                chosen={tags.value.includes(tag)}
                onPress={() => tags.onChange(xor(tags.value, [tag]))}
              />
            ))}
          </Tags>
        </View>
      </Body>
      <LeaveGuard active={formState.isDirty && !finished} />
    </Screen>
  );
}
