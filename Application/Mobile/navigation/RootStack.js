import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import AllergyCard from '../components/AllergyCard';
import CapturePages from '../components/CapturePages';
import CaptureText from '../components/CaptureText';
import Card from '../components/Card';
import Consent from '../components/Consent';
import EmailDraft from '../components/EmailDraft';
import Paywall from '../components/Paywall';
import Photos from '../components/Photos';
import Processing from '../components/Processing';
import Quiz from '../components/Quiz';
import Recorder from '../components/Recorder';
import Review from '../components/Review';
import SayIt from '../components/SayIt';
import Settings from '../components/Settings';
import Source from '../components/Source';
import Trip from '../components/Trip';
import { renderScreenLayout } from './screenLayout';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The long-press menu pops several screens natively, which bypasses usePreventRemove.
  headerBackButtonMenuEnabled: false,
  // From iOS 26, a swipe anywhere goes back, which conflicts with seeking and panning.
  fullScreenGestureEnabled: false,
};

const MODAL_OPTIONS = { presentation: 'modal', headerShown: false };

const RootStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
    <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Home' }} />
    <Stack.Screen name="CapturePages" component={CapturePages} options={{ title: 'Pages' }} />
    <Stack.Screen name="CaptureText" component={CaptureText} options={{ title: 'Paste text' }} />
    <Stack.Screen name="Recorder" component={Recorder} />
    <Stack.Screen name="Processing" component={Processing} />
    <Stack.Screen name="Card" component={Card} options={{ title: '' }} />
    <Stack.Screen name="EmailDraft" component={EmailDraft} options={{ title: 'Email draft' }} />
    <Stack.Screen name="Review" component={Review} />
    <Stack.Screen name="Quiz" component={Quiz} />
    <Stack.Screen name="Trip" component={Trip} />
    <Stack.Screen name="Source" component={Source} />
    <Stack.Screen name="SayIt" component={SayIt} options={{ title: 'Say it' }} />
    <Stack.Screen name="AllergyCard" component={AllergyCard} options={{ title: 'Allergy card' }} />
    <Stack.Screen name="Photos" component={Photos} />
    <Stack.Screen name="Settings" component={Settings} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="Consent" component={Consent} />
      <Stack.Screen name="Paywall" component={Paywall} />
    </Stack.Group>
  </Stack.Navigator>
);

export default memo(RootStack);
