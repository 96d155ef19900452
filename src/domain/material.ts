export const MATERIALS = ['plain', 'marble', 'granite', 'bronze', 'glass', 'obsidian'] as const;
export type Material = (typeof MATERIALS)[number];

/** Returns the material of a new block. The choice is kept while Pro is lapsed, but not used. */
export function getEffectiveMaterial(chosenMaterial: Material, isPro: boolean): Material {
  return isPro ? chosenMaterial : 'plain';
}
