import regularWeight from 'expo-symbols/androidWeights/regular';

/** Loaded behind the splash screen. Otherwise the first screen has no icons until `SymbolView` loads it. */
export const SYMBOL_FONT_ASSETS: Record<string, number> = { [regularWeight.name]: regularWeight.font };
