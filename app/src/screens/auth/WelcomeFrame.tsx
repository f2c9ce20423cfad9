import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Screen, Text } from '../../components/common';
import { KeyboardSafe } from '../../components/forms';
import logo from '../../constants/logo.json';
import { radius, space } from '../../constants/theme';
import { themedStyles, useColors } from '../../hooks/useTheme';

/** The frame of the screens that come before the tabs: the logo on a blue band, over a narrow column. */
export function WelcomeFrame({ title, tagline, children }: { title: string; tagline: string; children: ReactNode }) {
  const styles = useStyles();
  const { action } = useColors();
  const band = (
    <Column align="center" gap="xs" style={styles.band}>
      <View aria-hidden style={styles.logo}>
        <Svg width={44} height={44} viewBox={logo.viewBox}>
          <Path d={logo.flame + logo.risingBars} fillRule="evenodd" fill={action} />
        </Svg>
      </View>
      <Text heading variant="headline" color="onBrand" align="center">
        {title}
      </Text>
      <Text variant="small" color="onBrandMuted" align="center">
        {tagline}
      </Text>
    </Column>
  );
  return (
    <KeyboardSafe>
      <Screen band={band}>
        <Column style={styles.column}>{children}</Column>
      </Screen>
    </KeyboardSafe>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { paddingVertical: space.sm },
  logo: { padding: 14, marginBottom: space.sm, borderRadius: radius.round, backgroundColor: colors.onBrand },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
}));
