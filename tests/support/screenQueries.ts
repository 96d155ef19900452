import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Mold } from '@/scene/session/Mold';
import { MoldLight } from '@/scene/session/MoldLight';

export function getTowerSummary(): string {
  return screen.getByRole('img', { name: /tower:/ }).props['aria-label'];
}

export function getPosterSummary(): string {
  return screen.getByRole('img', { name: /^Preview:/ }).props['aria-label'];
}

/** Returns the accessible names of the matching elements, in the order that they are read. */
export function listNames(role: string, name?: RegExp): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** On a phone, each of these is a native view. */
export function listSvgElements(root = screen.UNSAFE_root) {
  return root.findAll((node) => typeof node.type === 'string' && node.type.startsWith('RNSVG'));
}

export function hasSvgFill(colorHex: string, root = screen.UNSAFE_root): boolean {
  return listSvgElements(root).some(({ props }) => props.fill?.payload === processColor(colorHex));
}

export const getMold = () => screen.UNSAFE_getByType(Mold);

/** Returns the height of the light as a fraction of the mold's. It has no accessible element. */
export function getMoldFill(): number {
  const transforms = screen
    .UNSAFE_getByType(MoldLight)
    .findAll((node) => typeof node.type === 'string' && node.props.jestAnimatedStyle)
    .flatMap((view) => getAnimatedStyle(view).transform ?? []);
  return transforms.find((transform) => 'scaleY' in transform).scaleY;
}
