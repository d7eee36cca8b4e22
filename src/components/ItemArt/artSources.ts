/** Bundled images by `ItemDef.art`. */
export const ART_SOURCES: Record<string, number> = {};
