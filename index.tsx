import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { phoneServices } from './src/platform/phone-services';
import { AppRoot } from './src/root/app-root';

const routeContext = require.context('./src/app');

function PhoneApp(): ReactNode {
  return <AppRoot services={phoneServices} routeContext={routeContext} onStartSettled={SplashScreen.hide} />;
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(PhoneApp);
