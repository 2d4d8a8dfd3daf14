// Renders one block of Markdown in the app's type and colours. A blockquote is a tip.
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { type AppTheme, fontFamilies, radius, spacing, useAppTheme } from '@/theme';

import { MarkdownTable } from './MarkdownTable';

interface MarkdownTextProps {
  text: string;
}

// The renderer builds a parser on every render unless it is given one.
const markdownParser = MarkdownIt({ typographer: true }).disable('image');

function createStyles({ colors, fonts }: AppTheme): Record<string, TextStyle> {
  const bold = { fontFamily: fontFamilies.semiBold, fontWeight: '400' } as const;
  return {
    body: {
      ...fonts.bodyLarge,
      fontSize: 17,
      lineHeight: 26,
      color: colors.onSurface,
      gap: spacing.md,
    },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: bold,
    blockquote: { ...fonts.bodyMedium, color: colors.onPrimaryContainer },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    table: fonts.bodyMedium,
    thead: { ...bold, backgroundColor: colors.surfaceVariant },
    tr: {
      borderBottomWidth: 0,
      borderTopWidth: 1,
      marginTop: -1,
      borderColor: colors.outlineVariant,
    },
  };
}

function createRules({ colors }: AppTheme): RenderRules {
  const renderCell: RenderRules['td'] = (node, children, [row]) => {
    const isWide = node.index === 1 && row?.children.length === 2;
    return (
      <View key={node.key} style={[styles.cell, isWide && styles.wideCell]}>
        {children}
      </View>
    );
  };
  return {
    table: (node, children) => <MarkdownTable key={node.key}>{children}</MarkdownTable>,
    th: renderCell,
    td: renderCell,
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.row}>
        <AppText variant="titleMedium" color="primary" style={styles.marker}>
          {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
        </AppText>
        <View style={styles.rowContent}>{children}</View>
      </View>
    ),
    blockquote: (node, children) => (
      <View
        key={node.key}
        style={[styles.row, styles.tip, { backgroundColor: colors.primaryContainer }]}
      >
        <AppIcon name="lightbulb-outline" size={22} color="onPrimaryContainer" />
        <View style={styles.rowContent}>{children}</View>
      </View>
    ),
  };
}

export const MarkdownText = memo(function MarkdownText({ text }: MarkdownTextProps): ReactElement {
  const theme = useAppTheme();
  const markdownStyles = useMemo(() => createStyles(theme), [theme]);
  const rules = useMemo(() => createRules(theme), [theme]);
  return (
    <Markdown markdownit={markdownParser} style={markdownStyles} rules={rules}>
      {text}
    </Markdown>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  rowContent: { flex: 1 },
  marker: { minWidth: spacing.lg, lineHeight: 26, textAlign: 'center' },
  tip: { padding: spacing.md, borderRadius: radius.key },
  cell: { flex: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
  wideCell: { flex: 1.6 },
});
