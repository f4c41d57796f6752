import { addressWords } from './words';

export interface Token {
  word: string;
  /** Which of the parts between commas it stands in. */
  part: number;
  /** In brackets: used if it fits, and ignored if not. */
  remark: boolean;
}

export interface Query {
  tokens: Token[];
  /** Still being typed, so that words may be cut short. */
  unfinished: boolean;
}

// Further on, a text is directions to the door.
const MOST_WORDS = 24;

export function readQuery(text: string, unfinished: boolean): Query {
  const tokens = text
    .split(/(\([^()]*\)?)|[,;\n]|\s\p{Pd}\s/u)
    .flatMap((piece: string | undefined, part) =>
      addressWords(piece ?? '').map((word) => ({
        word,
        part,
        remark: piece!.startsWith('('),
      })),
    );
  return { tokens: tokens.slice(0, MOST_WORDS), unfinished };
}

/** Words in a row with no comma between them: `tokens.slice(start, end)`. */
export interface Span {
  start: number;
  end: number;
  words: string[];
}

export function spansOf({ tokens }: Query, longest: number): Span[] {
  return tokens.flatMap(({ part }, start) =>
    tokens
      .slice(start, start + longest)
      .filter((token) => token.part === part)
      .map((_, last, row) => ({
        start,
        end: start + last + 1,
        words: row.slice(0, last + 1).map(({ word }) => word),
      })),
  );
}
