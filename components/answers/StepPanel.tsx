import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, usePalette} from '../../styles/theme';
import {AppText} from '../AppText';
import {Panel} from '../Panel';

interface StepPanelProps {
  stepNumber?: number;
  title: string;
  children: ReactNode;
}

export function StepPanel({
  stepNumber,
  title,
  children,
}: StepPanelProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Panel>
      <View style={styles.heading}>
        {stepNumber !== undefined && (
          <View style={styles.numberCircle}>
            <AppText
              variant="captionStrong"
              color={palette.onPrimary}
              allowFontScaling={false}>
              {stepNumber}
            </AppText>
          </View>
        )}
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Panel>
  );
}

const useStyles = createStylesHook(palette => ({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10},
  numberCircle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primary,
  },
  title: {flex: 1},
}));
