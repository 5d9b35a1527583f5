import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '../src/Root';

// Each set of adapters is loaded only on its own platform, where its libraries exist.
if (Platform.OS === 'web') {
  const { createBrowserAdapters } = require('./browser/browserAdapters');
  require('./browser/suppressDragClicks').suppressDragClicks();
  createBrowserAdapters().then((adapters) =>
    registerRootComponent(() => <Root adapters={adapters} />),
  );
} else {
  require('../index');
}
