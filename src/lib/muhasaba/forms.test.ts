import { createTextFormSchema, reviewFormSchema } from './forms';

const getErrorCode = (result) => result.error?.issues[0].message;

describe('createTextFormSchema', () => {
  const schema = createTextFormSchema(300, false);

  it('measures the text after trimming it', () => {
    expect(schema.parse({ text: ` ${'ن'.repeat(300)}\n` })).toEqual({ text: 'ن'.repeat(300) });
  });

  it.each([
    ['no text', '', 'empty'],
    ['spaces and direction marks', ' \u200f\n', 'empty'],
    ['301 characters', 'ن'.repeat(301), 'tooLong'],
  ])('rejects %s', (_, text, expectedCode) => {
    expect(getErrorCode(schema.safeParse({ text }))).toBe(expectedCode);
  });

  it('accepts no text when the field is optional', () => {
    expect(createTextFormSchema(300, true).parse({ text: ' ' })).toEqual({ text: '' });
  });
});

describe('reviewFormSchema', () => {
  it.each([
    ['one answer of 1,000 characters', 'a'.repeat(1000), undefined],
    ['an answer of 1,001 characters', 'a'.repeat(1001), 'tooLong'],
    ['no answer', ' ', 'noReflection'],
  ])('validates %s', (_, q3, expectedCode) => {
    expect(getErrorCode(reviewFormSchema.safeParse({ q1: '', q2: '', q3 }))).toBe(expectedCode);
  });
});
