import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { serif, regular, medium, semibold } = FONT_FAMILIES;

export const TEXT_VARIANTS = StyleSheet.create({
  titleLarge: { fontFamily: serif, fontSize: 30, lineHeight: 38 },
  titleMedium: { fontFamily: serif, fontSize: 20, lineHeight: 26 },
  titleSmall: { fontFamily: serif, fontSize: 18, lineHeight: 24 },
  figureLarge: { fontFamily: serif, fontSize: 34, lineHeight: 40 },
  figure: { fontFamily: serif, fontSize: 24, lineHeight: 30 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
