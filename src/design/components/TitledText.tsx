import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text, type TextProps } from './Text';

/** A text with an optional muted line under it. It fills its row. */
export function TitledText({ subtitle, ...title }: TextProps & { subtitle?: string }): ReactNode {
  return (
    <Column gap="none" fill>
      <Text {...title} />
      {subtitle ? (
        <Text size="caption" color="muted" maxFontSizeMultiplier={title.maxFontSizeMultiplier}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
