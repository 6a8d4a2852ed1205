import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

// Baloo 2 clips Å, Ä and Ö below a line height of about 1.35, and has no other weight loaded.
const VARIANT_CLASSES = {
  display: 'font-display text-[30px] leading-[42px]',
  title: 'font-display text-[24px] leading-[34px]',
  heading: 'font-display text-[21px] leading-[29px]',
  subheading: 'font-display text-[17px] leading-[24px]',
  action: 'font-display text-[15px] leading-[22px]',
  body: 'text-[15px] leading-[22px]',
  strong: 'text-[15px] leading-[22px] font-medium',
  chip: 'text-[14px] leading-[20px] font-medium',
  secondary: 'text-[13px] leading-[18px]',
  caption: 'text-[12px] leading-[16px]',
  label: 'text-[12px] leading-[16px] font-semibold uppercase tracking-[0.5px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  primary: 'text-primary',
  'primary-foreground': 'text-primary-foreground',
  destructive: 'text-destructive',
  warning: 'text-warning',
  info: 'text-info',
};

type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextTone = keyof typeof TONE_CLASSES;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

/** Titles scale less than body text, as in the systems' own type scales, so that words fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
};

type AppTextProps = TextProps & { variant?: TextVariant; tone?: TextTone };

export function AppText({
  variant = 'body',
  tone = MUTED_VARIANTS.includes(variant) ? 'muted-foreground' : 'foreground',
  className = '',
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    />
  );
}
