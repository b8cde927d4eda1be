import type { ReactElement } from 'react';
import { Text } from './text';
import { createStyles } from './theme';

/** Selectable body text with the wider line spacing that long passages need. */
export function ArticleText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable style={useStyles().article}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  article: { lineHeight: isLargeText ? 33 : 27 },
}));
