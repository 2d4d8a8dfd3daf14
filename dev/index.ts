// The dev entry point: the real services on a phone, and stand-ins where a browser lacks them.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { phoneServices } from '@/services/phoneServices';

import { createBrowserServices } from './browserServices';
import { measureBareCommit } from './measureBareCommit';
import { applyPreviewOptions, type PreviewOptions } from './previewOptions';

const isBrowser = Platform.OS === 'web';
const options: PreviewOptions = {
  sample: process.env.EXPO_PUBLIC_SAMPLE as PreviewOptions['sample'],
  ...(isBrowser && Object.fromEntries(new URLSearchParams(window.location.search))),
};
const services = applyPreviewOptions(isBrowser ? createBrowserServices() : phoneServices, options);

globalThis.measureBareCommit = measureBareCommit;
registerRootComponent(() => createElement(App, { services }));
