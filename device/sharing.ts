import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/types/services';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ fileName, mimeType, content, encoding = 'utf8' }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
};
