import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Pressable } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Spread } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Copy } from '@/components/ui/Copy';
import { Field } from '@/components/ui/Field';
import { Glyph } from '@/components/ui/Glyph';
import { SaveFailure } from '@/components/ui/Note';
import { Tags } from '@/components/ui/Tag';
import { useActions, useSettings } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import { DEFAULT_FILLERS } from '@/rules/fillers';
import { fillerFormSchema } from '@/rules/forms';

export function FillerList(): ReactNode {
  const { fillerWords } = useSettings();
  const { changeSettings } = useActions();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(fillerFormSchema(fillerWords)),
    defaultValues: { entries: '' },
  });
  const add = useTask(
    ({ entries }: { entries: string[] }) => changeSettings(() => ({ fillerWords: entries })),
    () => reset(),
  );
  const remove = useTask((entry: string) =>
    changeSettings((settings) => ({ fillerWords: settings.fillerWords.filter((kept) => kept !== entry) })),
  );
  const submit = handleSubmit(add.run);

  return (
    <Card title="Filler words">
      <Copy kind="detail" ink="muted">
        Counted in new answers. Past answers keep the list they were made with.
      </Copy>
      <Tags>
        {fillerWords.map((entry) => (
          <Pressable
            key={entry}
            role="button"
            aria-label={`Remove ${entry}`}
            onPress={() => remove.run(entry)}
            className="min-h-11 max-w-full flex-row items-center gap-1 rounded-full bg-divider pl-4 pr-3 active:opacity-70"
          >
            <Copy kind="detail" className="shrink">
              {entry}
            </Copy>
            <Glyph name="close" size={18} />
          </Pressable>
        ))}
      </Tags>
      <Field
        control={control}
        name="entries"
        label="Add a word or phrase"
        placeholder="obviously, I mean"
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <SaveFailure when={add.failed || remove.failed} />
      <Spread>
        <Button look="tinted" icon="add" label="Add" onPress={submit} />
        <Confirm
          title="Reset the filler list?"
          text={`It goes back to: ${DEFAULT_FILLERS.join(', ')}.`}
          action="Reset"
          onConfirm={() => changeSettings(() => ({ fillerWords: DEFAULT_FILLERS }))}
        >
          {(ask) => <Button look="link" label="Reset to default" onPress={ask} />}
        </Confirm>
      </Spread>
    </Card>
  );
}
