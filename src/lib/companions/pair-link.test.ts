import { createPairLink, parsePairLink } from './pair-link';

describe('parsePairLink', () => {
  it('reads the code of a created link', () => {
    expect(parsePairLink(createPairLink('K7QM4XPA'))).toBe('K7QM4XPA');
  });

  it.each(['K7QM4XPA', 'https://example.test/?code=K7QM4XPA', createPairLink('SHORT'), ''])(
    'rejects "%s"',
    (text) => {
      expect(parsePairLink(text)).toBeNull();
    },
  );
});
