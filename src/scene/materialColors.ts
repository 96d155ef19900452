import { mixColors } from '@/components/colorMath';
import { fixedColors } from '@/components/theme';
import type { Material } from '@/domain/material';

export const SHADE_COLOR = '#14123A';

export interface FaceColors {
  left: string;
  right: string;
  top: string;
}

export interface MaterialColors extends FaceColors {
  opacity: number;
  /** The strength of the shade gradient over the right face. */
  shadeOpacity: number;
  rim: string;
}

const SOLID = { opacity: 1, shadeOpacity: 0.3 };

const SOLID_MATERIALS = {
  marble: { ...SOLID, left: '#F6F3F0', right: '#C9C5D6', top: '#FFFFFF', rim: '#A9A5BC' },
  granite: { ...SOLID, left: '#6E6E7E', right: '#4C4C5E', top: '#A9A9B8', rim: '#D4D4E0' },
  bronze: { ...SOLID, left: '#C98B4A', right: '#774923', top: '#F2C58C', rim: '#FFE2B8' },
  obsidian: { ...SOLID, left: '#2B2748', right: '#17152F', top: '#3A3560', rim: '#7D76B8' },
};

export function lightenColor(colorHex: string, ratio: number): string {
  return mixColors(colorHex, fixedColors.white, ratio);
}

/** The flat colours of a prism that is too small for gradients. */
export function getFlatColors(colorHex: string): FaceColors {
  const right = mixColors(colorHex, SHADE_COLOR, 0.4);
  return { left: colorHex, right, top: lightenColor(colorHex, 0.42) };
}

export function getMaterialColors(material: Material, colorHex: string): MaterialColors {
  if (material !== 'plain' && material !== 'glass') return SOLID_MATERIALS[material];
  return {
    left: colorHex,
    right: colorHex,
    top: lightenColor(colorHex, 0.42),
    rim: fixedColors.white,
    opacity: material === 'glass' ? 0.62 : 1,
    shadeOpacity: material === 'glass' ? 0.6 : 1,
  };
}
