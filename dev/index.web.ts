// Installs the loader for the dynamic import below.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// CanvasKit must load before any module that imports Skia is evaluated.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(
  () => import('./browser/register-preview'),
);
