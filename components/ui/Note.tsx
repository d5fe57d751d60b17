import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { TINT, type Ink, type Tone } from './tones';

const ICONS: Record<Tone, GlyphName> = {
  primary: 'information-circle-outline',
  accent: 'warning-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

interface NoteProps {
  text: string;
  title?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function Note({ text, title, tone = 'primary', children }: NoteProps): ReactNode {
  const isAlert = tone !== 'primary';
  // A browser reads out the alert role by itself, and a phone has to be asked.
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(title ?? text);
  }, [isAlert, title, text]);
  return (
    <View role={isAlert ? 'alert' : undefined} className={`flex-row gap-2 rounded-lg p-3 ${TINT[tone]}`}>
      <Glyph name={ICONS[tone]} size={20} ink={tone} />
      <View className="flex-1 items-start gap-1">
        {title !== undefined && (
          <Copy kind="label" ink={tone}>
            {title}
          </Copy>
        )}
        <Copy kind="detail">{text}</Copy>
        {children}
      </View>
    </View>
  );
}

export function SaveFailure({ when }: { when: boolean }): ReactNode {
  return (
    when && (
      <Note tone="danger" text="This could not be saved. Free some space on this phone and try again." />
    )
  );
}

/** One item of a list, led by an icon. */
export function Point({ icon, ink, text }: { icon: GlyphName; ink: Ink; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Glyph name={icon} size={18} ink={ink} />
      <Copy kind="detail" className="flex-1">
        {text}
      </Copy>
    </View>
  );
}
