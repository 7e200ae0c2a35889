import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app';
import { createAppRuntime } from '@/lib/runtime/app-runtime';
import { createDeviceServices } from '@/services/device/device-services';
import { readSettings } from '@/services/device/settings';

const runtime = createAppRuntime(createDeviceServices(readSettings()));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
