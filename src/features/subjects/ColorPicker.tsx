import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { fixedColors, radius, spacing } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { SUBJECT_COLORS, type SubjectColorName } from '@/domain/subject';
import { strings } from '@/i18n/strings';

const COLOR_NAMES = Object.keys(SUBJECT_COLORS) as SubjectColorName[];

interface ColorPickerProps {
  selectedColor: string;
  onSelect: (colorHex: string) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactElement {
  return (
    <Card role="radiogroup" aria-label={strings.subjects.color} style={styles.grid}>
      {COLOR_NAMES.map((name) => {
        const colorHex = SUBJECT_COLORS[name];
        const isSelected = colorHex === selectedColor;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={strings.subjects.colorNames[name]}
            onPress={() => onSelect(colorHex)}
            style={styles.cell}
          >
            <View style={[styles.ring, isSelected && { borderColor: colorHex }]}>
              <View style={[styles.swatch, { backgroundColor: colorHex }]}>
                {isSelected && <Icon name="checkmark" colorValue={fixedColors.ink} />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: spacing.sm,
  },
  cell: { width: '16.66%', height: 54, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
