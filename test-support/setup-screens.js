const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// On Android a symbol is a hidden glyph, which Testing Library would include in its control's name.
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

configure({ asyncUtilTimeout: 5_000 });
