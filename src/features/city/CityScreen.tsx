import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { CityView } from './CityView';

/**
 * Mounts the City only while its tab is selected, which it stays beneath the calendar and Share. A
 * hidden skyline would redraw after every write, and a new one opens at the current month.
 */
export function CityScreen(): ReactElement | null {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return isSelected ? <CityView /> : null;
}
