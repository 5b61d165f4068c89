import { font, layout, space, Text } from '@wingline/design';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, {
  AstRenderer,
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { Comparison } from './Comparison';
import { readExample } from './example';

function plainText({ type, content, children }: ASTNode): string {
  return type === 'softbreak' ? '\n' : content || children.map(plainText).join('');
}

/** All the Markdown that an article may use. */
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: node => (
    <Text key={node.key} role="heading" aria-level={2} variant="heading" style={styles.heading}>
      {plainText(node)}
    </Text>
  ),
  blockquote: node => <Comparison key={node.key} {...readExample(plainText(node))} />,
  bullet_list: ({ key }, children) => (
    <View key={key} role="list" style={layout.tight}>
      {children}
    </View>
  ),
  list_item: ({ key }, children) => (
    <View key={key} role="listitem" style={styles.item}>
      <Text aria-hidden variant="reading" color="accent">
        •
      </Text>
      <View style={layout.fill}>{children}</View>
    </View>
  ),
  paragraph: ({ key }, children) => <Fragment key={key}>{children}</Fragment>,
  textgroup: ({ key }, children) => (
    <Text key={key} variant="reading">
      {children}
    </Text>
  ),
  strong: ({ key }, children) => (
    <Text key={key} variant="reading" style={styles.strong}>
      {children}
    </Text>
  ),
  text: plainText,
  softbreak: plainText,
};

// Left to its defaults, the library builds a parser and a style sheet each time an article opens.
const parser = MarkdownIt({ typographer: true });
const renderer = new AstRenderer(RULES, {});

/** For bundled articles only: the parser is not fit for anyone else's text. */
export function ArticleBody({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} renderer={renderer}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  heading: { marginTop: space.md },
  item: { flexDirection: 'row', gap: space.sm },
  strong: { fontFamily: font.semibold },
});
