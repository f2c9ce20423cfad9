import { Column, Divider, FigureRow, Text } from '../../components/common';

export type Term = readonly [label: string, value: string];

/** How a figure is worked out: in words, then with the user's own numbers, the last of which is the result. */
export function Working({
  words,
  terms = [],
}: {
  words: readonly (string | false | undefined)[];
  terms?: readonly Term[];
}) {
  const result = terms.at(-1);
  return (
    <>
      {words.map((paragraph) => !!paragraph && <Text key={paragraph}>{paragraph}</Text>)}
      {result && (
        <Column>
          {terms.slice(0, -1).map(([label, value]) => (
            <FigureRow key={label} label={label} value={value} />
          ))}
          <Divider />
          <FigureRow strong label={result[0]} value={result[1]} />
        </Column>
      )}
    </>
  );
}
