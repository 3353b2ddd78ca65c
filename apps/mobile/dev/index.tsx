import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from '../src/Root';
import { enableGrowingInputs, overrideFontScale } from './phoneLayout';
import { previewServices } from './services';
import { WatchView } from './watch/WatchView';

const isWatchTab = location.pathname === '/preview/watch';

overrideFontScale();
enableGrowingInputs();
registerRootComponent(isWatchTab ? WatchView : createRoot(previewServices));
