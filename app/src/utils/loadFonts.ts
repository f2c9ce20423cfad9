/** Phones have Inter built in by expo-font's config plugin, so there is nothing to load. */
export function loadFonts(): void {}
