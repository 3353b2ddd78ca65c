import { registerRootComponent } from 'expo';
import { nativeServices } from '@/platform/native/services';
import { createRoot } from '@/Root';

registerRootComponent(createRoot(nativeServices));
