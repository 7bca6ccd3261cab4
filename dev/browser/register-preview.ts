import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { browserAdapters } from './browser-adapters';

registerRootComponent(createApp(browserAdapters));
