import type { Language, Localized } from '@homeward/contracts/common';

/** Each leaf holds one text in every language, so no language can lack a key. */
export interface Messages {
  [key: string]: Localized | Messages;
}

/** The shape of `Tree` in one language. */
export type Translations<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Localized ? string : Translations<Tree[Key]>;
};

function isLocalizedText(node: Localized | Messages): node is Localized {
  return typeof node.zh === 'string';
}

export function selectLanguage(messages: Messages, language: Language): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(messages).map(([key, node]) => [
      key,
      isLocalizedText(node) ? node[language] : selectLanguage(node, language),
    ]),
  );
}
