import { mdiBackspaceOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { MESSAGES } from '../messages';
import { Icon } from './icon';
import { Label } from './label';

const MAX_TEXT_LENGTH = 12;

interface KeypadProps {
  /** Submits at this length. Without it, the keypad has an OK key. */
  fixedLength?: number;
  isMasked?: boolean;
  extraCharacters?: string[];
  onSubmit: (text: string) => void;
}

/** Has no text input, so nothing that a card reader types can reach it. */
export function Keypad({
  fixedLength,
  isMasked,
  extraCharacters = [],
  onSubmit,
}: KeypadProps): ReactElement {
  const [text, setText] = useState('');

  function appendCharacter(character: string): void {
    const newText = (text + character).slice(0, MAX_TEXT_LENGTH);
    const isComplete = newText.length === fixedLength;
    setText(isComplete ? '' : newText);
    if (isComplete) onSubmit(newText);
  }

  function renderKey(character: string): ReactElement {
    return (
      <button key={character} type="button" onClick={() => appendCharacter(character)}>
        {character}
      </button>
    );
  }

  return (
    <div className="keypad">
      <output>
        {isMasked ? '●'.repeat(text.length) : text}
        <span aria-hidden>{fixedLength ? '○'.repeat(fixedLength - text.length) : '_'}</span>
      </output>
      {extraCharacters.length > 0 && (
        <div className="extra-keys">{extraCharacters.map(renderKey)}</div>
      )}
      <div className="keys">
        {Array.from('123456789', renderKey)}
        <button type="button" onClick={() => setText(text.slice(0, -1))}>
          <Icon path={mdiBackspaceOutline} label={MESSAGES.erase} />
        </button>
        {renderKey('0')}
        {!fixedLength && (
          <button
            type="button"
            className="accent"
            disabled={text === ''}
            onClick={() => onSubmit(text)}
          >
            <Label text={MESSAGES.next} />
          </button>
        )}
      </div>
    </div>
  );
}
