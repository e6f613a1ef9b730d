import { ExpoRoot } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '@/stores/settings-store';

import { routeContext } from '../route-context';
import { addPhoneInsets } from './add-phone-insets';

const browserRouteContext = addPhoneInsets(routeContext);

/** Renders the app with the document's `lang` and `dir` set from the language setting. */
export function BrowserApp(): ReactElement {
  const language = useSettingsStore((state) => state.language);
  const direction = language === 'ar' ? 'rtl' : 'ltr';

  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);

  // react-native-web resolves `start` and `end` styles from the nearest `dir` prop, not from the document.
  return (
    <View dir={direction} style={styles.root}>
      <ExpoRoot context={browserRouteContext} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
