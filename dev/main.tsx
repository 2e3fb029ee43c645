import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { loadFonts } from './fonts';
import { parsePreviewParameters } from './preview-parameters';
import { createPreviewServices } from './preview-services';
import { loadSampleData } from './sample-data/load-sample-data';
import { memoizeAsync } from '../src/lib/memoize';
import { AppRoot } from '../src/root/app-root';

const routeContext = require.context('../src/app');
const parameters = parsePreviewParameters(location.search);
const previewServices = createPreviewServices(parameters);

const services = {
  ...previewServices,
  openDatabase: memoizeAsync(async () => {
    if (parameters.sampleData) await loadSampleData(previewServices, parameters.sampleData);
    return previewServices.openDatabase();
  }),
};

function PreviewApp(): ReactNode {
  return <AppRoot services={services} routeContext={routeContext} />;
}

void loadFonts().then(() => registerRootComponent(PreviewApp));
