import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Copy } from '@/components/ui/Copy';
import { Overlay } from '@/components/ui/Overlay';
import { Body, Screen } from '@/components/ui/Screen';

import { writeSamplePractice } from './sample/practice';
import { devServices } from './standIns/services';
import { lock } from './standIns/storedUnlock';
import { SWITCH_OPTIONS, useSwitches, type SwitchName } from './standIns/switches';

const SAMPLE_ANSWERS = 60;
const relaunch = (): void => window.location.assign('/');

/** A strip under the app that says what grades, and opens the switches. */
export function DevMenu(): ReactNode {
  const [open, setOpen] = useState(false);
  const switches = useSwitches();
  const close = (): void => setOpen(false);
  const model = process.env.EXPO_PUBLIC_DEV_MODEL;
  return (
    <>
      <Pressable role="button" onPress={() => setOpen(true)} className="items-center bg-accent-tint py-1">
        <Copy kind="tag" ink="accent">
          {model ? `Graded by ${model}` : 'Stand-in model, not AI grades'} · Dev menu
        </Copy>
      </Pressable>
      {open && (
        <Overlay label="Dev menu" onClose={close}>
          <SafeAreaProvider>
            <Screen
              title="Dev menu"
              leading={<IconButton icon="close" label="Close dev menu" onPress={close} />}
            >
              <Body>
                {(Object.keys(SWITCH_OPTIONS) as SwitchName[]).map((name) => (
                  <View key={name} className="gap-2">
                    <Copy kind="label">{name}</Copy>
                    <Choices
                      even
                      label={name}
                      options={SWITCH_OPTIONS[name].map((value) => ({ value, label: value }))}
                      value={switches[name]}
                      onChange={(value) => useSwitches.setState({ [name]: value })}
                    />
                  </View>
                ))}
                <Button
                  label="Load six weeks of sample practice"
                  onPress={() => writeSamplePractice(devServices.storage, SAMPLE_ANSWERS).then(relaunch)}
                />
                <Button look="secondary" label="Lock the app" onPress={() => lock().then(relaunch)} />
              </Body>
            </Screen>
          </SafeAreaProvider>
        </Overlay>
      )}
    </>
  );
}
