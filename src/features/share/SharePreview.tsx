import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { useLayoutBox } from '@/components/useLayoutBox';
import type { ShareRange } from '@/domain/shareImage';
import { formatHours } from '@/i18n/format';
import { strings } from '@/i18n/strings';

import { ShareFrame } from './ShareFrame';
import { POSTER, usePoster, type Poster } from './usePoster';

function describePoster({ period, completedSeconds, legend }: Poster): string {
  const entries = legend.entries.map(
    (entry) => `${entry.name} ${formatHours(entry.completedSeconds)}`,
  );
  return strings.share.spokenPreview(period, formatHours(completedSeconds), entries);
}

/** The frame, as large as the free space allows. */
export function SharePreview({ range }: { range: ShareRange }): ReactElement {
  const styles = useStyles();
  const [viewport, handleLayout] = useLayoutBox();
  const poster = usePoster(range);
  return (
    <View
      accessible
      role="img"
      aria-label={describePoster(poster)}
      onLayout={handleLayout}
      style={styles.viewport}
    >
      {viewport && (
        <View style={styles.frame}>
          <ShareFrame
            poster={poster}
            width={Math.floor(
              Math.min(viewport.width, (viewport.height * POSTER.width) / POSTER.height),
            )}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewport: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
