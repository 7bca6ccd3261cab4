import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { nativeAdapters } from '@/services/native-adapters';

registerRootComponent(createApp(nativeAdapters));
