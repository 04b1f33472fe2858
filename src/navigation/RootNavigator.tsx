import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../component/about/AboutScreen';
import { LicencesScreen } from '../component/about/LicencesScreen';
import { BackupScreen } from '../component/backup/BackupScreen';
import { ClimateScreen } from '../component/climate/ClimateScreen';
import { OwnClimateScreen } from '../component/climate/OwnClimateScreen';
import { SHEET_OPTIONS } from '../component/common/Sheet';
import { ComparePickerScreen } from '../component/compare/ComparePickerScreen';
import { CompareScreen } from '../component/compare/CompareScreen';
import { EditorScreen } from '../component/editor/EditorScreen';
import { LayerSheet } from '../component/layer/LayerSheet';
import { MaterialFormScreen } from '../component/materials/MaterialFormScreen';
import { MaterialsScreen } from '../component/materials/MaterialsScreen';
import { PdfReportScreen } from '../component/pdf/PdfReportScreen';
import { ResultScreen } from '../component/result/ResultScreen';
import { RoomSheet } from '../component/room/RoomSheet';
import { SettingsScreen } from '../component/settings/SettingsScreen';
import { TemplatesScreen } from '../component/templates/TemplatesScreen';
import { useTheme } from '../component/theme';
import { WallsScreen } from '../component/walls/WallsScreen';
import { RouteLayout } from './RouteLayout';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS 26 swipes back from anywhere on the screen, which would compete with a screen's own horizontal drags. */
const EDGE_SWIPE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Walls" component={WallsScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Layer" component={LayerSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="Room" component={RoomSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="Climate" component={ClimateScreen} />
        <Stack.Screen name="OwnClimate" component={OwnClimateScreen} />
        <Stack.Screen name="Result" component={ResultScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="PdfReport" component={PdfReportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Materials" component={MaterialsScreen} />
        <Stack.Screen name="MaterialForm" component={MaterialFormScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
