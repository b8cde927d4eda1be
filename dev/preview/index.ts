import { createApp } from '@homeward/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import { createPreviewDependencies } from './preview-dependencies';
import { acceptSettingsFromParent } from './settings';

acceptSettingsFromParent();
registerRootComponent(createApp(createPreviewDependencies()));
