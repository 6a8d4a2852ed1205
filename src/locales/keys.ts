import type { en } from './en';

type English = typeof en;
type Plural = { one: string; other: string };

/** The shape of the English file with any strings, which every other language must match. */
export type Translations<Node = English> = {
  [Name in keyof Node]: Node[Name] extends string ? string : Translations<Node[Name]>;
};

/** The union of `[dotted key, text]` pairs below `Node`. A plural counts as one message. */
type Messages<Node, Prefix extends string = ''> = {
  [Name in keyof Node & (string | number)]: Node[Name] extends string
    ? [`${Prefix}${Name}`, Node[Name]]
    : Node[Name] extends Plural
      ? [`${Prefix}${Name}`, `%{count}${Node[Name]['other']}`]
      : Messages<Node[Name], `${Prefix}${Name}.`>;
}[keyof Node & (string | number)];

type TextByKey = { [Message in Messages<English> as Message[0]]: Message[1] };

type Placeholders<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

export type TranslationKey = keyof TextByKey;

/** No argument for a message without placeholders; otherwise an object with a value for each. */
export type TranslationParameters<Key extends TranslationKey> = [
  Placeholders<TextByKey[Key]>,
] extends [never]
  ? []
  : [Record<Placeholders<TextByKey[Key]>, string | number>];
