// A NOTIFY payload is limited to 8,000 bytes, so a message travels as fragments of the form
// `<count of fragments that follow>:<text>`. PostgreSQL delivers the notifications of one
// transaction together and in order. The prefix also stops it from merging equal fragments.

/** At most 1,900 code points, each of up to 4 bytes. */
const FRAGMENT_PATTERN = /.{1,1900}/gsu;

export function splitIntoFragments(message: string): string[] {
  const parts = message.match(FRAGMENT_PATTERN) ?? [''];
  return parts.map((part, index) => `${parts.length - index - 1}:${part}`);
}

export function createFragmentReader(
  handleMessage: (message: string) => void,
): (fragment: string) => void {
  const parts: string[] = [];
  return (fragment) => {
    parts.push(fragment.slice(fragment.indexOf(':') + 1));
    if (fragment.startsWith('0:')) handleMessage(parts.splice(0).join(''));
  };
}
