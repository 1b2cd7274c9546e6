import './browser-preview.css';

import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';
import { devControls, devServices } from './dev-services';
import { installOfflineFetch } from './offline-fetch';

installOfflineFetch(devServices.apiBaseUrl, () => devControls.billing.state.getState().isOffline);
registerRootComponent(DevApp);
