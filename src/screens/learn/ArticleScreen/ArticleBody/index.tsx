import { useState, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';

import { Callout, Heading, List, Strong } from './blocks';

/** Maps Markdown to the app's own components, which follow the theme and the text size limits. */
class ArticleRenderer extends Renderer {
  override paragraph(children: ReactNode[]) {
    return this.text(children);
  }

  override listItem(children: ReactNode[]) {
    return this.text(children);
  }

  override text(children: string | ReactNode[]) {
    return (
      <Text key={this.getKey()} variant="article">
        {children}
      </Text>
    );
  }

  override strong(children: string | ReactNode[]) {
    return <Strong key={this.getKey()}>{children}</Strong>;
  }

  override heading(children: string | ReactNode[], _style?: TextStyle, depth?: number) {
    return (
      <Heading key={this.getKey()} isCalloutTitle={depth === 3}>
        {children}
      </Heading>
    );
  }

  override blockquote(children: ReactNode[]) {
    return <Callout key={this.getKey()}>{children}</Callout>;
  }

  override list(isOrdered: boolean, items: ReactNode[]) {
    return <List key={this.getKey()} isOrdered={isOrdered} items={items} />;
  }
}

export function ArticleBody({ markdown }: { markdown: string }) {
  const [renderer] = useState(() => new ArticleRenderer());
  const elements = useMarkdown(markdown, { renderer });
  return <Column gap="lg">{elements}</Column>;
}
