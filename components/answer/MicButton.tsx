import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Copy } from '@/components/ui/Copy';
import { Glyph } from '@/components/ui/Glyph';

const PULSE = {
  animationName: { to: { transform: [{ scale: 1.2 }] } },
  animationDuration: 600,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

function Halo(): ReactNode {
  const pulse = useReducedMotion() ? undefined : PULSE;
  return (
    <View className="absolute">
      <Animated.View style={pulse}>
        <View className="h-[68px] w-[68px] rounded-full bg-success opacity-30" />
      </Animated.View>
    </View>
  );
}

interface MicButtonProps {
  label: string;
  recording: boolean;
  disabled: boolean;
  onPress(): void;
}

export function MicButton({ label, recording, disabled, onPress }: MicButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className="items-center gap-2 active:opacity-70"
    >
      <View className="items-center justify-center">
        {recording && <Halo />}
        <View
          className={`h-16 w-16 items-center justify-center rounded-full ${recording ? 'bg-success' : 'bg-primary'}`}
        >
          <Glyph name={recording ? 'stop' : 'mic'} size={30} ink="on-fill" />
        </View>
      </View>
      <Copy kind="label">{label}</Copy>
    </Pressable>
  );
}
