import { registerRootComponent } from 'expo';
import { dismissBrowserOnLink } from '@/platform/native/browser';
import { nativeServices } from '@/platform/native/services';
import { createRoot } from '@/Root';

dismissBrowserOnLink();
registerRootComponent(createRoot(nativeServices));
