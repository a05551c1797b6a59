import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { AppContext } from '@/hooks/app/appContext';
import { createMemoryStorage, launchStores } from '@/test/support/memoryStorage';

export async function renderInApp(element, settings = {}) {
  const stores = await launchStores(createMemoryStorage());
  await stores.settingsStore.getState().updateSettings(settings);
  render(
    <AppContext value={{ ...stores, locale: 'en-GB' }}>
      <PaperProvider>{element}</PaperProvider>
    </AppContext>,
  );
}
