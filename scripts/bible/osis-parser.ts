import { Parser } from 'htmlparser2';

import type { Character } from './verse-draft';
import type { BreakKind, HeadingKind, TextStyle } from '../../src/core/bible/verse-record';

const STYLE_BY_ELEMENT: Record<string, TextStyle> = {
  q: 'wordsOfJesus',
  transChange: 'suppliedWords',
  divineName: 'divineNames',
};

/** Markup that precedes the next character. It can come from an earlier verse or from verse 0. */
export type PendingMarkup = Pick<Character, 'breakBefore' | 'headingsBefore'>;

interface ParsedFragment {
  characters: Character[];
  footnotes: string[];
  pendingMarkup: PendingMarkup;
}

/** Parses the OSIS fragment of one verse. */
export function parseOsisFragment(fragment: string, initialMarkup: PendingMarkup): ParsedFragment {
  const characters: Character[] = [];
  const footnotes: string[] = [];
  const openElements: string[] = [];
  let pendingMarkup = { ...initialMarkup };
  let footnoteText = '';
  let headingText = '';

  function appendVerseText(text: string): void {
    const styles = openElements.flatMap((name) => STYLE_BY_ELEMENT[name] ?? []);
    for (const value of text) {
      if (value.trim() === '') {
        characters.push({ value, styles });
      } else {
        characters.push({ value, styles, ...pendingMarkup });
        pendingMarkup = {};
      }
    }
  }

  function appendText(text: string): void {
    if (openElements.includes('annotateRef')) return;
    if (openElements.includes('note')) footnoteText += text;
    else if (openElements.includes('title') || openElements.includes('speaker')) headingText += text;
    else appendVerseText(text);
  }

  const parser = new Parser(
    {
      ontext: appendText,
      onopentag(name, attributes) {
        openElements.push(attributes.type === 'annotateRef' ? 'annotateRef' : name);
        const breakKind = getBreakKind(name, attributes, pendingMarkup.breakBefore);
        if (breakKind) {
          pendingMarkup.breakBefore = breakKind;
          appendVerseText(' ');
        }
      },
      onclosetag(name) {
        openElements.pop();
        if (name === 'note') {
          // The WEB source omits the space after an ampersand.
          footnotes.push(collapseSpaces(footnoteText.replaceAll('&', '& ')));
          footnoteText = '';
          // A footnote of the WEB can stand in place of the space between two words.
          appendText(' ');
        } else if (name === 'title' || name === 'speaker') {
          const text = collapseSpaces(headingText);
          const kind: HeadingKind = name === 'speaker' || text === text.toUpperCase() ? 'label' : 'title';
          pendingMarkup.headingsBefore = [...(pendingMarkup.headingsBefore ?? []), { kind, text }];
          headingText = '';
        }
      },
    },
    { xmlMode: true },
  );
  parser.end(fragment);

  return { characters, footnotes, pendingMarkup };
}

function getBreakKind(
  name: string,
  attributes: Record<string, string>,
  pendingKind: BreakKind | undefined,
): BreakKind | undefined {
  if (name === 'lb') return 'stanza';
  if (name === 'item') return 'line';
  if (name === 'l' && 'sID' in attributes) {
    if (attributes.type === 'selah') return 'selah';
    if (attributes.level === '2') return 'indentedLine';
    return pendingKind === 'stanza' ? 'stanza' : 'line';
  }
  // Text after the end of a line or paragraph starts a paragraph unless a line opens first.
  return name === 'l' || (name === 'div' && attributes.type === 'x-p') ? 'paragraph' : undefined;
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
