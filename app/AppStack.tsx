import { NavigationContainer } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';

import { StorageBanner } from '@/components/measurement/StorageBanner';
import { withOpenMeasurement } from '@/components/measurement/withOpenMeasurement';
import { IconButton } from '@/components/ui/IconButton';
import { navigationTheme, typography } from '@/constants/theme';
import { APP_NAME, KIND_LABELS } from '@/constants/wording';
import type { RouteParams } from '@/types/navigation';

import { GateScreen } from './GateScreen';
import { HomeScreen } from './home/HomeScreen';
import { MaterialsScreen } from './result/MaterialsScreen';
import { ResultScreen } from './result/ResultScreen';
import { ShareScreen } from './result/ShareScreen';
import { PhoneCheckScreen } from './settings/PhoneCheckScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { ClimbGainScreen } from './vertical/ClimbGainScreen';
import { HeightAboveGroundScreen } from './vertical/HeightAboveGroundScreen';
import { JumpHeightScreen } from './vertical/JumpHeightScreen';
import { StructureHeightScreen } from './vertical/StructureHeightScreen';
import { VerticalToolsScreen } from './vertical/VerticalToolsScreen';
import { WalkFlow } from './walk/WalkFlow';

const { Navigator, Group, Screen } = createStackNavigator<RouteParams>();

const ResultRoute = withOpenMeasurement(ResultScreen);
const ShareRoute = withOpenMeasurement(ShareScreen);
const MaterialsRoute = withOpenMeasurement(
  ({ openWalk }) => openWalk && <MaterialsScreen openWalk={openWalk} />,
);

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerMode: 'screen',
  headerTitleStyle: typography.title,
  // The header's height is fixed, as in the platforms' own navigation bars.
  headerTitleAllowFontScaling: false,
  headerLeft: ({ canGoBack, onPress }) =>
    canGoBack && <IconButton icon="arrow-left" label="Back" onPress={onPress} />,
  cardStyle: { flex: 1 },
};

function renderLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <StorageBanner />
      {children}
    </>
  );
}

function renderGatedLayout({ children }: { children: ReactNode }): ReactElement {
  return renderLayout({ children: <GateScreen>{children}</GateScreen> });
}

/** Gives each measurement its own screen, so that no state carries over from another. */
function getMeasurementId({ params }: { params: { id: string } }): string {
  return params.id;
}

export function AppStack(): ReactNode {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderLayout}>
        <Screen name="home" component={HomeScreen} options={{ title: APP_NAME }} />
        <Screen
          name="verticalTools"
          component={VerticalToolsScreen}
          options={{ title: 'Vertical tools' }}
        />
        <Screen
          name="result"
          component={ResultRoute}
          getId={getMeasurementId}
          options={{ title: 'Result' }}
        />
        <Screen
          name="materials"
          component={MaterialsRoute}
          getId={getMeasurementId}
          options={{ title: 'Materials' }}
        />
        <Screen
          name="share"
          component={ShareRoute}
          getId={getMeasurementId}
          options={{ title: 'Share' }}
        />
        <Screen name="settings" component={SettingsScreen} options={{ title: 'Settings' }} />
        <Screen
          name="phoneCheck"
          component={PhoneCheckScreen}
          options={{ title: 'Check my phone' }}
        />
        <Group screenLayout={renderGatedLayout}>
          <Screen
            name="walk"
            component={WalkFlow}
            options={({ route: { params } }) => ({
              title: params.tapeWalksM ? 'Walk the tape' : `Measure a ${params.mode}`,
            })}
          />
          <Screen
            name="structureHeight"
            component={StructureHeightScreen}
            options={{ title: KIND_LABELS.structureHeight }}
          />
          <Screen
            name="heightAboveGround"
            component={HeightAboveGroundScreen}
            options={{ title: KIND_LABELS.heightAboveGround }}
          />
          <Screen
            name="jumpHeight"
            component={JumpHeightScreen}
            options={{ title: KIND_LABELS.jumpHeight }}
          />
          <Screen
            name="climbGain"
            component={ClimbGainScreen}
            options={{ title: KIND_LABELS.climbGain }}
          />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
