import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mixColors } from '@/components/colorMath';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import type { Material } from '@/domain/material';
import { strings } from '@/i18n/strings';
import { BlockPreview, SAMPLE_COLORS } from '@/scene/BlockPreview';

interface MaterialCardProps {
  material: Material;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function MaterialCard({
  material,
  isSelected,
  isLocked,
  onPress,
}: MaterialCardProps): ReactElement {
  const styles = useStyles();
  const { sky } = useTheme().scene;
  const name = strings.materials.names[material];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? strings.common.needsPro(name) : name}
      onPress={onPress}
      style={styles.card}
    >
      <LinearGradient
        colors={[mixColors(sky[0], sky[1], 0.7), mixColors(sky[1], sky[2], 0.5)]}
        style={styles.content}
      >
        <BlockPreview material={material} colors={SAMPLE_COLORS} width={84} />
        <View style={styles.name}>
          {isSelected && <Icon name="checkmark-circle" size={16} color="primary" />}
          {isLocked && <Icon name="lock-closed" size={13} color="textOnSky" />}
          <Text variant="label">{name}</Text>
        </View>
      </LinearGradient>
      {isSelected && <View style={styles.selection} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexGrow: 1, flexBasis: '40%' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingTop: spacing.screen,
    paddingBottom: spacing.md,
    borderRadius: radius.lg,
  },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
