/** iOS draws icons with the system's SF Symbols, so its bundle has no icon font. */
export const SYMBOL_FONT_ASSETS: Record<string, number> = {};
