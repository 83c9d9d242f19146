export const TYPE_SCALE = {
  headlineLarge: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headlineSmall: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  titleLarge: { fontSize: 18, lineHeight: 22, fontWeight: '700' },
  titleMedium: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyMedium: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  labelMedium: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  bodySmall: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  labelSmall: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
} as const;

export type TypeVariant = keyof typeof TYPE_SCALE;
