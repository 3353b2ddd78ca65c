import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from '../src/Root';
import { previewServices } from './services';

registerRootComponent(createRoot(previewServices));
