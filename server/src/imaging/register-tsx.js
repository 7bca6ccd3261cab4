// Preloaded into worker threads that run from source: on Node 20, `--import tsx` skips them.
import { register } from 'tsx/esm/api';

register();
