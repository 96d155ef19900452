import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ShareRange } from '@/components/ShareButton';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { useLayoutBox } from '@/components/useLayoutBox';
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
  const [stage, handleLayout] = useLayoutBox();
  const poster = usePoster(range);
  return (
    <View
      accessible
      role="img"
      aria-label={describePoster(poster)}
      onLayout={handleLayout}
      style={styles.stage}
    >
      {stage && (
        <View style={styles.frame}>
          <ShareFrame
            poster={poster}
            width={Math.floor(Math.min(stage.width, (stage.height * POSTER.width) / POSTER.height))}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: {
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
