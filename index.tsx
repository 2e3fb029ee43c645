import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { runAndroidWidgetTask } from './src/platform/android-widgets/android-widget-task';
import { phoneServices } from './src/platform/phone-services';
import { AppRoot } from './src/root/app-root';

const routeContext = require.context('./src/app');

function PhoneApp(): ReactNode {
  return <AppRoot services={phoneServices} routeContext={routeContext} onStartSettled={SplashScreen.hide} />;
}

void SplashScreen.preventAutoHideAsync();
registerWidgetTaskHandler((task) => runAndroidWidgetTask(phoneServices, task));
registerRootComponent(PhoneApp);
