import { createLineSchema, createParagraphSchema } from './text';

it('counts a character outside the Basic Multilingual Plane once', () => {
  expect(createLineSchema(2).safeParse('𠮷𠮷').success).toBe(true);
});

it.each([
  ['   ', 'required'],
  ['abcd', 'tooLong'],
  ['a\0b', 'invalidCharacters'],
  ['a\nb', 'invalidCharacters'],
  ['a\ud800', 'invalidCharacters'],
])('reports line %j as %s', (text, expectedCode) => {
  expect(createLineSchema(3).safeParse(text).error.issues[0].message).toBe(expectedCode);
});

it('accepts line breaks in a paragraph', () => {
  expect(createParagraphSchema(5).parse('a\r\nb')).toBe('a\r\nb');
});
