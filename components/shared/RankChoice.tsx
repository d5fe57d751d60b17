import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { Glyph } from '@/components/ui/Glyph';
import { RANK_TITLES, RANKS, type Rank } from '@/rules/ranks';
import { RANK_EXPECTATIONS } from '@/rules/rubric';

import { Insignia } from './Insignia';

export function RankChoice({
  value,
  onChange,
}: {
  value: Rank | null;
  onChange(rank: Rank): void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label="Target rank" className="gap-2">
      {RANKS.map((rank) => (
        <Pressable
          key={rank}
          role="radio"
          aria-checked={rank === value}
          onPress={() => onChange(rank)}
          className={`flex-row items-center gap-3 rounded-xl border-2 bg-card p-3 active:opacity-70 ${rank === value ? 'border-primary' : 'border-divider'}`}
        >
          <Insignia rank={rank} size={52} />
          <View className="flex-1">
            <Copy kind="strong">{RANK_TITLES[rank]}</Copy>
            <Copy kind="detail" ink="muted">
              {RANK_EXPECTATIONS[rank].scope}
            </Copy>
          </View>
          <Glyph
            name={rank === value ? 'radio-button-on' : 'radio-button-off'}
            ink={rank === value ? 'primary' : 'muted'}
          />
        </Pressable>
      ))}
    </View>
  );
}
