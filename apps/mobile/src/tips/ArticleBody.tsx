import {
  font,
  Icon,
  layout,
  radius,
  space,
  typography,
  useColors,
  type Palette,
} from '@wingline/design';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

const plainText = (node: ASTNode): string => node.content || node.children.map(plainText).join('');

function Example({ weak, children }: { weak: boolean; children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.example, { backgroundColor: weak ? colors.raised : colors.accentSoft }]}>
      <View style={styles.verdict}>
        <Icon
          name={weak ? 'close-circle' : 'checkmark-circle'}
          color={weak ? 'muted' : 'accent'}
          size="sm"
        />
      </View>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const RULES: RenderRules = {
  blockquote: (node, children) => (
    <Example key={node.key} weak={plainText(node).startsWith('Weak')}>
      {children}
    </Example>
  ),
  heading2: (node, children) => (
    <View key={node.key} accessible role="heading" style={styles.heading}>
      {children}
    </View>
  ),
};

const markdownStyles = (colors: Palette) =>
  ({
    body: { ...typography.reading, color: colors.text },
    heading2: typography.heading,
    strong: { fontFamily: font.semibold, fontWeight: 'normal' },
    paragraph: { marginTop: space.sm, marginBottom: space.sm },
    list_item: { marginVertical: space.xs },
  }) as const;

/** For bundled articles only: the parser is not fit for anyone else's text. */
export function ArticleBody({ markdown }: { markdown: string }) {
  const colors = useColors();
  const style = useMemo(() => markdownStyles(colors), [colors]);
  return (
    <Markdown rules={RULES} style={style}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.gutter },
  example: {
    flexDirection: 'row',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
  verdict: { paddingTop: space.md },
});
