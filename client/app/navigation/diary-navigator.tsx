import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMapInfoKeeper } from '@/hooks/use-map-info';
import { presentation, screenLayout } from './covering';
import { flows } from './flows';
import { TabBar, tabIcons } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const screens = flows.flatMap((flow) => Object.entries(flow.screens));
const options = { headerShown: false };

const Tabs = () => (
  <Tab.Navigator
    screenOptions={options}
    screenLayout={screenLayout}
    tabBar={(bar) => <TabBar {...bar} />}
  >
    {screens
      .filter(([name]) => name in tabIcons)
      .map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
  </Tab.Navigator>
);

function MapInfoKeeper() {
  useMapInfoKeeper();
  return null;
}

/** The app once it is set up: the tabs, the screens above them, the keepers. */
export const DiaryNavigator = () => (
  <>
    <Stack.Navigator
      screenOptions={{ ...options, presentation }}
      screenLayout={screenLayout}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {screens
        .filter(([name]) => !(name in tabIcons))
        .map(([name, load]) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
    </Stack.Navigator>
    <MapInfoKeeper />
    {flows.map(
      ({ Background }, index) => Background && <Background key={index} />,
    )}
  </>
);
