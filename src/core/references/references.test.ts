import { formatPassage, listPassagePreviews } from './passage';
import { findCitedPassages } from './prose-references';
import { parseReferences } from './reference-parser';
import { createTestApp } from '../../../test/create-test-app';
import { BOOKS } from '../bible/books';
import { formatVerseLabel, toVerseId } from '../bible/verse-ref';

describe('a typed reference', () => {
  test.each([
    ['jn 3:16', 'John 3:16'],
    ['JOHN 3.16', 'John 3:16'],
    ['1jn1:9', '1 John 1:9'],
    ['Ps 23', 'Psalm 23'],
    ['Jude 5', 'Jude 1:5'],
    ['Phil 4:6–7', 'Philippians 4:6–7'],
    ['John 3:16-4:2', 'John 3:16–4:2'],
    ['Matt 5-7', 'Matthew 5–7'],
  ])('"%s" is %s', (text, expected) => {
    expect(parseReferences(text).map(formatPassage)).toEqual([expected]);
  });

  test.each(['John 3:99', 'John 99', 'John 0', 'Hezekiah 3:1', 'John', '3:16'])(
    '"%s" names no passage',
    (text) => {
      expect(parseReferences(text)).toEqual([]);
    },
  );

  test.each([
    ['web', 'Romans 14:24', ['/passage/45/16?verse=25']],
    ['web', 'Romans 16:25', ['/passage/45/16?verse=25']],
    ['web', 'Matthew 23:13', ['/passage/40/23?verse=14']],
    ['kjv', 'Romans 14:24', []],
  ])('in the %s, %s links to %j', async (translationId, text, expected) => {
    const app = await createTestApp({ translationId });

    const previews = await app.read(listPassagePreviews, parseReferences(text));

    expect(previews.map(({ path }) => path)).toEqual(expected);
  });
});

describe('prose', () => {
  test.each([
    ['I read Mark 4:39 twice.', ['Mark 4:39']],
    ['Psalm 23 carried me.', ['Psalm 23']],
    ['I read Mark 4 today.', ['Mark 4']],
    ['John 3 was good today', ['John 3']],
    ['romans 8 v28', ['Romans 8:28']],
    ['Psalm 91 verse 4', ['Psalm 91:4']],
    ['Remember 1 John 1:9.', ['1 John 1:9']],
    ['So 1 Cor 13 again', ['1 Corinthians 13']],
    ['(rom. 8:28)', ['Romans 8:28']],
    ['John 3:16, 18; 4:1', ['John 3:16', 'John 3:18', 'John 4:1']],
    ['John 3:16, 1 Peter 5:7', ['John 3:16', '1 Peter 5:7']],
    ['John 3:16 and again john 3:16', ['John 3:16']],
    ['I read John 3:16, 2 times.', ['John 3:16']],
  ])('"%s" cites %j', (text, expected) => {
    expect(findCitedPassages(text).map(formatPassage)).toEqual(expected);
  });

  test.each([
    'met Mark 2 times',
    'it is 3 hours',
    'So 2 more',
    'it is 3:15 already',
    'Saw John 4:30 pm',
    'I lost my job 2 weeks ago',
    'I owe Luke 20',
    'Call Luke 3:30 tomorrow',
    'I love Genesis. 3 of us read it',
  ])('"%s" cites nothing', (text) => {
    expect(findCitedPassages(text)).toEqual([]);
  });

  test('recognises the label of a verse of every book', () => {
    const labels = BOOKS.map(({ number }) =>
      formatVerseLabel(toVerseId({ book: number, chapter: 1, verse: 2 })),
    );

    expect(findCitedPassages(labels.join('\n')).map(formatPassage)).toEqual(labels);
  });
});
