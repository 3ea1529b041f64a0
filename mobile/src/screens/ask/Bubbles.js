import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { Text, useTheme } from 'react-native-paper';
import { radius, space } from '../../theme';

// Answers quote names that users typed, which must never become a link or a picture.
const parser = MarkdownIt().disable(['link', 'image', 'autolink']);

export function Question({ text }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, styles.question, { backgroundColor: colors.primaryContainer }]}>
      <Text selectable variant="bodyLarge" style={{ color: colors.onPrimaryContainer }}>
        {text}
      </Text>
    </View>
  );
}

export const Answer = memo(function Answer({ text }) {
  const { colors, fonts } = useTheme();
  const { fontFamily, fontSize, lineHeight } = fonts.bodyLarge;
  const style = {
    body: { color: colors.onSurface, fontFamily, fontSize, lineHeight, gap: space.s },
    paragraph: { marginTop: 0, marginBottom: 0 },
  };
  return (
    <View
      testID="answer"
      aria-live="polite"
      style={[styles.bubble, { backgroundColor: colors.surfaceVariant }]}
    >
      <Markdown markdownit={parser} style={style}>
        {text}
      </Markdown>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: { borderRadius: radius.card, paddingHorizontal: space.l, paddingVertical: space.m },
  question: { alignSelf: 'flex-end', maxWidth: '85%' },
});
