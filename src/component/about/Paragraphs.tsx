import type { ReactElement } from 'react';
import { Text } from '../common/Text';

export function Paragraphs({ texts }: { texts: string[] }): ReactElement {
  return (
    <>
      {texts.map((text, index) => (
        <Text key={index} selectable variant="caption" color="secondaryText">
          {text}
        </Text>
      ))}
    </>
  );
}
