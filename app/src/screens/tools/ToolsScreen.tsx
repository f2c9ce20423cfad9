import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen } from '../../components/common';
import { seriesColor } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/hooks';

const TOOLS = [
  { route: 'Goal', icon: 'flag' },
  { route: 'Growth', icon: 'trending-up' },
  { route: 'Forecast', icon: 'telescope' },
  { route: 'Backtest', icon: 'flask' },
  { route: 'DividendCalendar', icon: 'calendar' },
] as const;

export function ToolsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const colors = useColors();
  return (
    <Screen>
      <RowGroup>
        {TOOLS.map(({ route, icon }, index) => (
          <Row
            key={route}
            icon={icon}
            iconTint={seriesColor(colors, index)}
            title={t(`tools.${route}.title`)}
            subtitle={t(`tools.${route}.summary`)}
            chevron
            onPress={() => navigate(route)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
