import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from '../src/Root';
import { previewServices } from './services';
import { WatchView } from './watch/WatchView';

const isWatchTab = location.pathname === '/preview/watch';

registerRootComponent(isWatchTab ? WatchView : createRoot(previewServices));
