import './global.css';
import { registerRootComponent } from 'expo';
import { App } from '@/app';
import { discardLeftovers } from '@/lib/temporary-files';

// After the first render, and where a failure cannot keep the app from opening.
setTimeout(discardLeftovers);
registerRootComponent(App);
