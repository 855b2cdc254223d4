import { createSearchIndex } from '../../src/utils/search';
import { countSmsParts } from '../../src/utils/smsParts';
import { normalizeLine } from '../../src/utils/text';

describe('normalizeLine', () => {
  test.each([
    ['  Anna \n Marie\u00a0', 'Anna Marie'],
    ['\u202aAnna\u202c\u200b', 'Anna'],
    ['Zoe\u0308', 'Zoë'],
    ['👩\u200d⚕️', '👩\u200d⚕️'],
  ])('maps %j to %j', (input, expected) => {
    expect(normalizeLine(input)).toBe(expected);
  });
});

describe('createSearchIndex', () => {
  const { filterItems: filterNames } = createSearchIndex(
    ['Öffi', 'Ça va', 'Straße', 'Søren Łuk', 'İzmir'],
    String,
  );

  test.each([
    ['OFF', 'Öffi'],
    ['  va   ca ', 'Ça va'],
    ['strasse', 'Straße'],
    ['luk soren', 'Søren Łuk'],
    ['izm', 'İzmir'],
  ])('matches the query %j to %j', (query, expected) => {
    expect(filterNames(query)).toEqual([expected]);
  });

  test('treats pattern characters as text', () => {
    expect(filterNames('.*')).toEqual([]);
  });
});

describe('countSmsParts', () => {
  test.each([
    ['a', 160, 1],
    ['a', 161, 2],
    ['a', 307, 3],
    ['€', 80, 1],
    ['€', 81, 2],
    ['±', 70, 1],
    ['±', 135, 3],
    ['🙂', 36, 2],
  ])('counts %s repeated %i times as %i', (character, repeatCount, expected) => {
    expect(countSmsParts(character.repeat(repeatCount))).toBe(expected);
  });
});
