import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { fontFamilies, radii, spacing, textVariants } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type Props = { markdown: string; isSmall?: boolean; onLinkPress?: (url: string) => void };

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBlock}>
    {children}
  </View>
);

export function MarkdownText({ markdown, isSmall, onLinkPress }: Props): ReactNode {
  const styles = useStyles();
  const rules: RenderRules = {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    link: (node, children) => (
      <Text key={node.key} role="link" onPress={() => onLinkPress?.(node.attributes.href)}>
        {children}
      </Text>
    ),
    // A remote picture would tell its host who is reading, so only its description is shown.
    image: (node) => (
      <Text key={node.key} style={styles.smallBody}>
        {node.attributes.alt}
      </Text>
    ),
  };
  return (
    <Markdown
      rules={rules}
      style={isSmall ? { ...styles, body: styles.smallBody } : styles}
      // Reached only by a link around a picture. False keeps the library from opening any URL itself.
      onLinkPress={() => false}
    >
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles((colors) => {
  const code = { borderWidth: 0, padding: spacing.xs, backgroundColor: colors.track };
  const cell = { paddingHorizontal: spacing.gap, paddingVertical: 10, fontSize: 14, lineHeight: 20 };
  return {
    body: { ...textVariants.body, fontSize: 16, lineHeight: 25, color: colors.text },
    smallBody: { ...textVariants.caption, color: colors.secondaryText },
    headingBlock: { marginTop: spacing.page },
    heading1: textVariants.title,
    heading2: { ...textVariants.heading, fontSize: 19, lineHeight: 26 },
    heading3: textVariants.heading,
    paragraph: { marginTop: 6, marginBottom: 6 },
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    link: { color: colors.link },
    list_item: { marginVertical: spacing.xs },
    bullet_list_icon: { marginLeft: 0 },
    ordered_list_icon: {
      minWidth: 18,
      marginLeft: 0,
      marginRight: 6,
      fontFamily: fontFamilies.bold,
      color: colors.link,
    },
    blockquote: {
      marginLeft: 0,
      marginVertical: spacing.gap,
      paddingHorizontal: spacing.page,
      paddingVertical: spacing.sm,
      borderLeftWidth: 0,
      borderRadius: radii.button,
      backgroundColor: colors.softTint,
      color: colors.onTint,
    },
    table: {
      marginVertical: spacing.sm,
      overflow: 'hidden',
      borderRadius: radii.field,
      borderColor: colors.border,
    },
    thead: { backgroundColor: colors.track },
    tr: { marginBottom: -1, borderColor: colors.border },
    th: { ...cell, fontFamily: fontFamilies.bold },
    td: cell,
    hr: { marginVertical: spacing.gap, backgroundColor: colors.border },
    code_inline: code,
    code_block: code,
    fence: code,
  };
});
