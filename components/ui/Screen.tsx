import type { ReactNode, Ref } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { leaveScreen } from '@/utils/routes';

import { IconButton } from './Button';
import { Heading } from './Copy';

const COLUMN = 'w-full max-w-[640px] self-center';

interface ScreenProps {
  title: string;
  /** Stands where the Back button would. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** A tab has no Back button, and its bar already clears the home indicator. */
  tab?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  tab,
  trailing,
  footer,
  children,
  leading = !tab && <IconButton icon="arrow-back" label="Back" onPress={leaveScreen} />,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = tab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1 bg-page">
      <View className="border-b border-divider bg-card" style={{ paddingTop: insets.top }}>
        <View
          className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${leading ? 'pl-1.5' : 'pl-4'} ${COLUMN}`}
        >
          {leading}
          <Heading level={1} kind="subtitle" className="grow" maxFontSizeMultiplier={1.5}>
            {title}
          </Heading>
          {trailing}
        </View>
      </View>
      <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottom }}>
        {children}
      </View>
      {footer && (
        <View className="border-t border-divider bg-card" style={{ paddingBottom: bottom }}>
          <View className={`gap-2 px-4 py-3 ${COLUMN}`}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Body({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow gap-4 p-4 ${COLUMN}`}
    >
      {children}
    </ScrollView>
  );
}

/** A body that draws only the rows near the screen. */
export function ListBody<Item>(list: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`gap-3 p-4 ${COLUMN}`}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...list}
    />
  );
}
