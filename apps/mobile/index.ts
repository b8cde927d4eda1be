import './src/adapters/polyfills';
import { registerRootComponent } from 'expo';
import { createNativeDependencies } from './src/adapters/native-dependencies';
import { loadConfig } from './src/config';
import { createApp } from './src/create-app';

registerRootComponent(createApp(createNativeDependencies(loadConfig())));
