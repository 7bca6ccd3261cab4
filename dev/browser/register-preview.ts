import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { createApp } from '@/create-app';

import { browserAdapters, pushGateway } from './browser-adapters';
import { ignoreSvgOriginWarning } from './ignore-svg-warning';
import type { PreviewControls } from './preview-controls.types';

const previewControls: PreviewControls = {
  openPath: (path) => router.replace(path),
  setPushPermission: pushGateway.setPermission,
};

ignoreSvgOriginWarning();
Object.assign(window, { previewControls });
registerRootComponent(createApp(browserAdapters));
