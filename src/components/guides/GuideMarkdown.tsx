import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { DISPLAY_FONT_FAMILY } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const RENDER_RULES: RenderRules = {
  // The default rules open links and download images.
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: () => null,
  image: () => null,
  heading2: (node, children) => (
    <View key={node.key} accessible role="heading" className="pt-3">
      {children}
    </View>
  ),
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-2 pb-1.5">
      <AppText variant="subheading" tone="primary" aria-hidden className="min-w-4">
        {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </AppText>
      <View className="flex-1">{children}</View>
    </View>
  ),
};

export function GuideMarkdown({ markdown }: { markdown: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Markdown
      rules={RENDER_RULES}
      style={{
        body: { color: colors.foreground, fontSize: 16, lineHeight: 25 },
        heading2: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 21, lineHeight: 32 },
        paragraph: { marginTop: 2, marginBottom: 10 },
        textgroup: { maxWidth: '100%' },
        strong: { fontWeight: '600' },
      }}
    >
      {markdown}
    </Markdown>
  );
}
