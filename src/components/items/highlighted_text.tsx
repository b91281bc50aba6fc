import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { createStyles } from '@/theme/create_styles';
import { splitByMatches } from '@domain/highlight';

interface HighlightedTextProps {
  text: string;
  /** Folded words, from `getQueryWords`. */
  queryWords?: readonly string[];
}

/** Inline content for a parent `Text`. */
export function HighlightedText({ text, queryWords = [] }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  if (queryWords.length === 0) return <>{text}</>;

  return (
    <>
      {splitByMatches(text, queryWords).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" color="text" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight },
}));
