import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '../media';

export const printer: Printer = {
  needsCssMargins: Platform.OS === 'android',

  async print(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return (await printToFileAsync({ html, width, height, margins })).uri;
  },
};
