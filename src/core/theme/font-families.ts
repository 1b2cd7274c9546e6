export const FONT_FAMILIES = {
  display: 'BarlowCondensed_700Bold',
  body: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};
