import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Attention from '../components/Attention';
import Library from '../components/Library';
import { renderScreenLayout } from './screenLayout';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={renderScreenLayout}
    tabBar={renderTabBar}
  >
    <Tab.Screen name="Library" component={Library} />
    <Tab.Screen name="Attention" component={Attention} />
  </Tab.Navigator>
);

export default Tabs;
