import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTask } from '@/hooks/useTask';

import { Button } from './Button';
import { Copy, Heading } from './Copy';
import { Note } from './Note';
import { Overlay } from './Overlay';

interface Question {
  title: string;
  text: string;
  action: string;
  onConfirm(): Promise<void>;
}

export function ConfirmDialog({
  title,
  text,
  action,
  onConfirm,
  onClose,
}: Question & { onClose(): void }): ReactNode {
  const confirm = useTask(onConfirm, onClose);
  return (
    <Overlay label={title} onClose={onClose}>
      <ScrollView className="bg-scrim" contentContainerClassName="grow items-center justify-center p-6">
        <View className="w-full max-w-[400px] gap-3 rounded-2xl bg-card p-5">
          <Heading kind="subtitle">{title}</Heading>
          <Copy ink="muted" className="mb-2">
            {text}
          </Copy>
          {confirm.failed && <Note tone="danger" text="This phone’s storage did not respond. Try again." />}
          <Button look="danger" label={action} onPress={confirm.run} disabled={confirm.pending} />
          <Button look="secondary" label="Cancel" onPress={onClose} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

/** A control that asks before it destroys something. */
export function Confirm({
  children,
  ...question
}: Question & { children(ask: () => void): ReactNode }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <ConfirmDialog {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
