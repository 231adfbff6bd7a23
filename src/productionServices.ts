import { createMapboxMap } from './components/map/MapboxMap';
import { MAPBOX_TOKEN } from './config/environment';
import type { AppServices } from './services/AppServices';
import { expoFileSharingService } from './services/expoFileSharingService';
import { expoLocationService } from './services/expoLocationService';

export const productionServices: AppServices = {
  fileSharing: expoFileSharingService,
  location: expoLocationService,
  map: createMapboxMap(MAPBOX_TOKEN),
};
