/** A phone picks a weight by family name, so each weight is its own family. */
export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
} as const;
